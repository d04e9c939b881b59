<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/draw-icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M47,30h14a8,8 0 0 1 8,8v32a8,8 0 0 1 -8,8h-14a8,8 0 0 1 -8,-8v-32a8,8 0 0 1 8,-8z M54,39a8,8 0 1 0 0,16a8,8 0 1 0 0,-16z M46.5,61a1.75,1.75 0 0 0 0,3.5h6a1.75,1.75 0 0 0 0,-3.5z M58,61a1.75,1.75 0 0 0 0,3.5h3.5a1.75,1.75 0 0 0 0,-3.5z M49.5,67a1.75,1.75 0 0 0 0,3.5h9a1.75,1.75 0 0 0 0,-3.5z" />
</vector>
