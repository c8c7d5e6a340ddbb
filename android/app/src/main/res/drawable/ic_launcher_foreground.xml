<!-- Made from design/icon.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="nonZero"
            android:pathData="M32,43 h44 v27 a8,8 0 0 1 -8,8 h-28 a8,8 0 0 1 -8,-8 z" />
        <path
            android:fillColor="#7C3AED"
            android:fillType="nonZero"
            android:pathData="M40,33 h28 a8,8 0 0 1 8,8 v3.5 h-44 v-3.5 a8,8 0 0 1 8,-8 z" />
        <path
            android:fillColor="#E0E7FF"
            android:fillType="nonZero"
            android:pathData="M41.5,31 a2,2 0 0 1 4,0 v6 a2,2 0 0 1 -4,0 z M62.5,31 a2,2 0 0 1 4,0 v6 a2,2 0 0 1 -4,0 z" />
        <path
            android:fillColor="#E8960C"
            android:fillType="nonZero"
            android:pathData="M41,61 a13,13 0 1 0 26,0 a13,13 0 1 0 -26,0 z" />
        <path
            android:fillColor="#FBBF24"
            android:fillType="nonZero"
            android:pathData="M43,61 a11,11 0 1 0 22,0 a11,11 0 1 0 -22,0 z" />
        <path
            android:fillColor="#1E1B4B"
            android:fillType="evenOdd"
            android:pathData="M49.3,59.3 a5.2,5.2 0 1 1 2.8,4.61 v3.09 a1.4,1.4 0 0 1 -2.8,0 z M52.1,59.3 a2.4,2.4 0 1 0 4.8,0 a2.4,2.4 0 1 0 -4.8,0 z" />
    </group>
</vector>
