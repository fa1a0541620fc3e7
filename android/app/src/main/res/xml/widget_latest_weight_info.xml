<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_latest_weight_description"
    android:initialLayout="@layout/widget_empty"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_latest_weight_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen|not_keyguard" />
