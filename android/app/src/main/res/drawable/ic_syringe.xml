<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "syringe" icon, ISC License. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M18,2 l4,4 M17,7 l3,-3 M9,11 l4,4 M5,19 l-3,3 M14,4 l6,6 M19,9 L8.7,19.3 c-1,1 -2.5,1 -3.4,0 l-0.6,-0.6 c-1,-1 -1,-2.5 0,-3.4 L15,5"
        android:strokeWidth="2"
        android:strokeColor="#FF000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
