<?xml version="1.0" encoding="utf-8"?>
<!-- The insets draw the pill smaller than its touch target. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/widget_counter_background"
    android:insetTop="9dp"
    android:insetBottom="9dp" />
