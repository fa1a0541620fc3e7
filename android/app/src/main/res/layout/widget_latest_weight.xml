<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <TextView
        android:id="@+id/widget_caption"
        style="@style/WidgetCaption" />

    <FrameLayout style="@style/WidgetFlexibleArea" />

    <ImageView
        android:id="@+id/widget_headline"
        style="@style/WidgetHeadline" />

    <include layout="@layout/widget_detail" />
</LinearLayout>
