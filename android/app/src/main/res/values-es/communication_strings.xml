<resources>
  <string name="accessibility_service_summary">Bloquea, navega y lee la pantalla con la voz</string>
  <string name="accessibility_service_description">Nimbo usa este servicio para bloquear la pantalla con un doble toque, y para volver atrás, mostrar las apps recientes o hacer una captura cuando se lo pides.\n\nSi además activas «Leer la pantalla» en Nimbo, lee el texto visible de la app desde la que lo llamas, salvo los campos de contraseña. Ese texto se olvida a los 10 minutos y solo sale del teléfono si pides un resumen.</string>
</resources>
