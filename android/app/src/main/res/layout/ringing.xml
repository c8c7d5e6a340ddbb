<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:fitsSystemWindows="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="24dp">

        <TextClock
            android:id="@+id/ringing_clock"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:format12Hour="h:mm"
            android:format24Hour="HH:mm"
            android:textColor="@android:color/white"
            android:textSize="72sp" />

        <TextView
            android:id="@+id/ringing_title"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:accessibilityLiveRegion="polite"
            android:gravity="center"
            android:textColor="@android:color/white"
            android:textSize="22sp" />

        <Button
            android:id="@+id/ringing_stop"
            android:layout_width="264dp"
            android:layout_height="wrap_content"
            android:layout_marginTop="56dp"
            android:background="@drawable/stop_button"
            android:minHeight="80dp"
            android:text="@string/stop_alarm"
            android:textAllCaps="false"
            android:textColor="@color/indigo"
            android:textSize="22sp" />
    </LinearLayout>
</ScrollView>
