<resources>
  <string name="pin_shortcut_question">¿Añadir este acceso directo a tu pantalla de inicio?</string>
  <string name="pin_shortcut_accept">Añadir</string>
  <string name="pin_shortcut_failed">No se ha podido añadir el acceso directo.</string>
</resources>
