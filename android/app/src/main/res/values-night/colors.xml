<?xml version="1.0" encoding="utf-8"?>
<!-- The dark colors of src/theme/tokens.ts. -->
<resources>
    <color name="theme_background">#121614</color>
    <color name="theme_surface">#1C211E</color>
    <color name="theme_text">#F1EDE4</color>
    <color name="theme_text_muted">#A5AAA1</color>
    <color name="theme_primary">#86CDB0</color>
    <color name="theme_dose">#BBA4F0</color>
    <color name="theme_dose_muted">#2F2847</color>
</resources>
