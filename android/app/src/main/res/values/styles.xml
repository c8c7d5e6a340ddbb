<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/indigo</item>
    </style>

    <style name="RingingTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:windowBackground">@color/indigo</item>
        <item name="android:statusBarColor">@color/indigo</item>
        <item name="android:navigationBarColor">@color/indigo</item>
    </style>
</resources>
