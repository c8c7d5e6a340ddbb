<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/indigo">
    <item>
        <shape>
            <solid android:color="@color/coin" />
            <corners android:radius="28dp" />
        </shape>
    </item>
</ripple>
