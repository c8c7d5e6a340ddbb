<resources>
    <string name="app_name">Rotapenny</string>
    <string name="channel_alarms">Shift alarms</string>
    <string name="channel_notices">Paid bills and reminders</string>
    <string name="missed_alarm">Missed alarm</string>
    <string name="stop_alarm">Stop</string>
</resources>
