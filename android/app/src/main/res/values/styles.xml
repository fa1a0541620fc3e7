<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- windowBackground is also the color of the launch screen. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/theme_primary</item>
        <item name="colorAccent">@color/theme_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/theme_background</item>
        <item name="android:windowBackground">@color/theme_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="RationaleParagraph" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginBottom">16dp</item>
        <item name="android:lineSpacingMultiplier">1.2</item>
        <item name="android:textColor">@color/theme_text</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="WidgetTile" parent="">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">16dp</item>
    </style>

    <style name="WidgetCaption" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">2</item>
        <item name="android:textColor">@color/theme_text_muted</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetHeadline" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">40dp</item>
        <item name="android:scaleType">fitStart</item>
        <item name="android:tint">@color/theme_text</item>
    </style>

    <style name="WidgetIcon" parent="">
        <item name="android:layout_width">20dp</item>
        <item name="android:layout_height">20dp</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:tint">@color/theme_dose</item>
    </style>

    <!-- For a FrameLayout, because RemoteViews cannot inflate Space. -->
    <style name="WidgetFlexibleArea" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
    </style>
</resources>
