<?xml version="1.0" encoding="utf-8"?>
<!-- assets/mark.svg, centred in the adaptive icon's safe zone -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="60" android:translateY="60">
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
    </group>
</vector>
