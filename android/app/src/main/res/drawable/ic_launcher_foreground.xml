<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:fillColor="@color/brand_accent"
            android:fillType="evenOdd"
            android:pathData="M9 5h14c11.5 0 19 7.6 19 19s-7.5 19-19 19H9l1.8-3-2.3-3.2 2.2-3.3-2-3 2.1-3.4-2.3-3.1 2.2-3.2-2-3.3 2.1-3.1-2.3-3.2 2.2-3.1ZM19.5 13.5v21H23c6 0 9.6-4 9.6-10.5S29 13.5 23 13.5Z" />
    </group>
</vector>
