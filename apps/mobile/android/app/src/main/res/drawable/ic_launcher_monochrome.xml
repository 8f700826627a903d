<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="220" android:viewportHeight="220">
    <group android:translateX="60" android:translateY="60">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M23 81 3 97l12 3 12-18z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M38 0l37 16 8 15-6 27-25 23-29 3 26-47 3-17zM49 40l14 14-19 19-21 11zM58 24l21-1 3 8-7 4z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M42 60l8 5-5 7-8-4z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M79 23l18 6-15 4z" />
    </group>
</vector>
