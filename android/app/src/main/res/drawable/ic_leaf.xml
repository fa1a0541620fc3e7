<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "leaf" icon, ISC License. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M11,20 a10,10 0 0 0 10,-10 a25.9,25.9 0 0 0 -1.04,-7.281 a1,1 0 0 0 -1.755,-0.325 C15.833,5.5 13,5.5 9.8,6.1 A7,7 0 0 0 11,20 M2,21 a5,5 0 0 1 2.911,-4.544 C7.613,15.212 8.351,15.24 11,13"
        android:strokeWidth="2"
        android:strokeColor="#FF000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
