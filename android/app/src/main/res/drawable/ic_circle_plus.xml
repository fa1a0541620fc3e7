<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "circle-plus" icon, ISC License. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,12 a10,10 0 1 0 20,0 a10,10 0 1 0 -20,0 M8,12 h8 M12,8 v8"
        android:strokeWidth="2"
        android:strokeColor="#FF000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
