<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_counter_background">

    <ImageView
        android:id="@+id/widget_icon"
        style="@style/WidgetIcon" />

    <FrameLayout style="@style/WidgetFlexibleArea" />

    <ImageView
        android:id="@+id/widget_headline"
        style="@style/WidgetHeadline"
        android:tint="@color/theme_dose" />

    <TextView
        android:id="@+id/widget_caption"
        style="@style/WidgetCaption"
        android:textColor="@color/theme_dose" />
</LinearLayout>
