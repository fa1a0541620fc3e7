<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "sunrise" icon, ISC License. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 3 v6 M16 17 a4 4 0 0 0 -8 0 M19.07 9.93 l-1.41 1.41 M2 17 h2 M20 17 h2 M22 21 H2 M4.93 9.93 l1.41 1.41 M9 6 l3 -3 3 3"
        android:strokeWidth="2"
        android:strokeColor="#FF000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
