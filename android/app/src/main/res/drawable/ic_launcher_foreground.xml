<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg, scaled to the 72 dp of the canvas that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.667" android:scaleY="0.667">
        <path
            android:pathData="M54 22l27.7 16v32L54 86 26.3 70V38z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="5.5" />
        <path
            android:pathData="M38 64h14l15-22"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path android:fillColor="#FFFFFF" android:pathData="M46 63.5a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z" />
    </group>
</vector>
