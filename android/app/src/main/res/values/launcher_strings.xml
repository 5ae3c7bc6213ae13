<resources>
  <string name="pin_shortcut_question">Add this shortcut to your home screen?</string>
  <string name="pin_shortcut_accept">Add</string>
  <string name="pin_shortcut_failed">The shortcut couldn’t be added.</string>
</resources>
