<resources>
  <string name="app_name">Aftertake</string>
  <string name="state_idle">Not recording</string>
  <string name="state_recording">Recording</string>
  <string name="state_interrupted">Paused</string>
  <string name="start_recording">Start recording</string>
  <string name="stop_recording">Stop recording</string>
  <string name="resume_recording">Resume recording</string>
  <string name="save_clip">Save Clip</string>
  <string name="saving">Saving…</string>
  <string name="last_seconds">Last %1$d sec</string>
  <string name="last_minutes">Last %1$d min</string>
  <string name="last_time">Last %1$s</string>
  <string name="phone_not_reachable">Phone not reachable</string>
  <string name="phone_not_reachable_detail">Bring your phone closer and check that Bluetooth is on.</string>
  <string name="open_phone">Open Aftertake on your phone</string>
  <string name="open_phone_detail">Recording can start only while the app is open.</string>
  <string name="open_on_phone">Open on phone</string>
  <string name="dismiss">OK</string>
</resources>
