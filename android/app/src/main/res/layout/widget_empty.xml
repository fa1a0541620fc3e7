<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageView
        android:id="@+id/widget_icon"
        style="@style/WidgetIcon"
        android:tint="@color/theme_primary" />

    <FrameLayout style="@style/WidgetFlexibleArea" />

    <TextView
        android:id="@+id/widget_message"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:fontFamily="serif"
        android:text="@string/app_name"
        android:textColor="@color/theme_text"
        android:textSize="17sp"
        android:textStyle="italic" />
</LinearLayout>
