<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical">

        <ImageView
            android:id="@+id/widget_headline"
            style="@style/WidgetHeadline"
            android:layout_width="0dp"
            android:layout_weight="1" />

        <LinearLayout
            android:id="@+id/widget_counter"
            android:layout_width="wrap_content"
            android:layout_height="44dp"
            android:background="@drawable/widget_pill_background"
            android:gravity="center_vertical"
            android:paddingHorizontal="10dp"
            android:paddingVertical="0dp">

            <ImageView
                android:id="@+id/widget_icon"
                style="@style/WidgetIcon"
                android:layout_width="14dp"
                android:layout_height="14dp"
                android:layout_marginEnd="4dp" />

            <TextView
                android:id="@+id/widget_day_number"
                style="@style/WidgetCaption"
                android:textColor="@color/theme_dose" />
        </LinearLayout>
    </LinearLayout>

    <FrameLayout style="@style/WidgetFlexibleArea">

        <ImageView
            android:id="@+id/widget_trend"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:importantForAccessibility="no"
            android:paddingVertical="4dp"
            android:scaleType="fitXY"
            android:tint="@color/theme_primary" />

        <TextView
            android:id="@+id/widget_message"
            style="@style/WidgetCaption"
            android:layout_gravity="center_vertical"
            android:text="@string/widget_empty_trend" />
    </FrameLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content">

        <include layout="@layout/widget_detail" />

        <TextView
            android:id="@+id/widget_caption"
            style="@style/WidgetCaption"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:gravity="end" />
    </LinearLayout>
</LinearLayout>
