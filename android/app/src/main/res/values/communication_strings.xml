<resources>
  <string name="accessibility_service_summary">Lock, navigate and read the screen by voice</string>
  <string name="accessibility_service_description">Nimbo uses this service to lock the screen on a double tap, and to go back, show recent apps or take a screenshot when you ask.\n\nIf you also turn on “Read the screen” in Nimbo, it reads the visible text of the app you call it from, except password fields. That text is forgotten after 10 minutes, and leaves the phone only when you ask for a summary.</string>
</resources>
