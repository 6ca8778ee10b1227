<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path
            android:pathData="M38.23 4.7A7.4 7.4 0 0 1 49.46 10.11A7.4 7.4 0 0 1 57.23 19.85A7.4 7.4 0 0 1 60 32A7.4 7.4 0 0 1 57.23 44.15A7.4 7.4 0 0 1 49.46 53.89A7.4 7.4 0 0 1 38.23 59.3A7.4 7.4 0 0 1 25.77 59.3A7.4 7.4 0 0 1 14.54 53.89A7.4 7.4 0 0 1 6.77 44.15A7.4 7.4 0 0 1 4 32A7.4 7.4 0 0 1 6.77 19.85A7.4 7.4 0 0 1 14.54 10.11A7.4 7.4 0 0 1 25.77 4.7A7.4 7.4 0 0 1 38.23 4.7Z"
            android:fillColor="#4F46E5" />
        <path
            android:pathData="M10.5 32A21.5 21.5 0 1 0 53.5 32A21.5 21.5 0 1 0 10.5 32Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="1.6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M22.5 40.5V24l9.5 11 9.5-11v16.5"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
