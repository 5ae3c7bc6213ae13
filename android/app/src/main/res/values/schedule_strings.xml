<resources>
  <string name="alarm_stop">Stop</string>
  <string name="alarm_title">Alarm</string>
  <string name="channel_countdown">Running timers</string>
  <string name="channel_notice">Reminders and missed alarms</string>
  <string name="channel_ring">Alarms and timers</string>
</resources>
