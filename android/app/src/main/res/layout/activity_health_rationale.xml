<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:padding="24dp">

        <TextView
            style="@style/RationaleParagraph"
            android:fontFamily="serif"
            android:text="@string/health_rationale_title"
            android:textSize="28sp" />

        <TextView
            style="@style/RationaleParagraph"
            android:text="@string/health_rationale_usage" />

        <TextView
            style="@style/RationaleParagraph"
            android:text="@string/health_rationale_privacy" />

        <TextView
            style="@style/RationaleParagraph"
            android:text="@string/health_rationale_control" />

        <Button
            android:id="@+id/close_button"
            style="@style/Widget.AppCompat.Button.Borderless.Colored"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_gravity="end"
            android:text="@string/health_rationale_close"
            android:textAllCaps="false" />
    </LinearLayout>
</ScrollView>
