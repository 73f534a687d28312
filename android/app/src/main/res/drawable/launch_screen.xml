<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="108dp" android:height="108dp" android:gravity="center">
        <shape>
            <corners android:radius="24dp" />
            <gradient android:angle="315" android:startColor="#C4121A" android:endColor="#5C0113" />
        </shape>
    </item>
    <item
        android:width="162dp"
        android:height="162dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
