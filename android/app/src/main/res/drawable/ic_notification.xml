<?xml version="1.0" encoding="utf-8"?>
<!-- assets/mark.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M27,27V40a21,21 0 0 0 42,0M69,36V66a21,21 0 0 1 -21,21H35"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="10"
        android:strokeLineCap="round" />
    <path
        android:pathData="M18.5,16a8.5,8.5 0 0 0 17,0a8.5,8.5 0 0 0 -17,0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="7" />
    <path
        android:pathData="M57.5,15.5a11.5,11.5 0 0 0 23,0a11.5,11.5 0 0 0 -23,0z"
        android:fillColor="#FFA733" />
</vector>
