<resources>
  <string name="alarm_stop">Detener</string>
  <string name="alarm_title">Alarma</string>
  <string name="channel_countdown">Temporizadores en marcha</string>
  <string name="channel_notice">Recordatorios y alarmas perdidas</string>
  <string name="channel_ring">Alarmas y temporizadores</string>
</resources>
