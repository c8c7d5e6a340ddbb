<!-- Made from design/icon-one-colour.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,45.5 h44 v24.5 a8,8 0 0 1 -8,8 h-28 a8,8 0 0 1 -8,-8 z M41.5,61.5 a12.5,12.5 0 1 0 25,0 a12.5,12.5 0 1 0 -25,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="nonZero"
            android:pathData="M40,33 h28 a8,8 0 0 1 8,8 v2 h-44 v-2 a8,8 0 0 1 8,-8 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="nonZero"
            android:pathData="M41.5,31 a2,2 0 0 1 4,0 v3 h-4 z M62.5,31 a2,2 0 0 1 4,0 v3 h-4 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M49.3,59.8 a5.2,5.2 0 1 1 2.8,4.61 v3.09 a1.4,1.4 0 0 1 -2.8,0 z M52.1,59.8 a2.4,2.4 0 1 0 4.8,0 a2.4,2.4 0 1 0 -4.8,0 z" />
    </group>
</vector>
