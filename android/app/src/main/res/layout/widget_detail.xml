<?xml version="1.0" encoding="utf-8"?>
<!-- One view per color: a color set through RemoteViews would not follow dark mode. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content">

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetCaption" />

    <TextView
        android:id="@+id/widget_highlighted_detail"
        style="@style/WidgetCaption"
        android:textColor="@color/theme_primary" />
</FrameLayout>
