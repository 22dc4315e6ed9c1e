<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="64dp"
    android:height="64dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:pivotX="12" android:scaleX="-1">
        <path
            android:pathData="M12,22v-4.5a4,4 0,0 1,0 -8V2M8.5,5.5L12,2l3.5,3.5M15,10.9a4,4 0,0 1,0 5.2"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
