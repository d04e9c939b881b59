<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/white" />
    <item android:width="144dp" android:height="144dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/accent" />
        </shape>
    </item>
    <item android:width="216dp" android:height="216dp" android:gravity="center" android:drawable="@drawable/mark" />
</layer-list>
