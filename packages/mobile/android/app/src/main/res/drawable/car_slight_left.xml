<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="64dp"
    android:height="64dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:pivotX="12" android:scaleX="-1">
        <path
            android:pathData="M8,21v-6.5a4,4 0,0 1,1.2 -2.8L17,4M10,4h7v7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
