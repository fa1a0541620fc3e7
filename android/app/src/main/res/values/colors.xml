<?xml version="1.0" encoding="utf-8"?>
<!-- The light colors of src/theme/tokens.ts. -->
<resources>
    <color name="theme_background">#F7F3EC</color>
    <color name="theme_surface">#FFFDF9</color>
    <color name="theme_text">#1F2421</color>
    <color name="theme_text_muted">#62645C</color>
    <color name="theme_primary">#1F5C4A</color>
    <color name="theme_dose">#6343A5</color>
    <color name="theme_dose_muted">#EBE4F7</color>
</resources>
