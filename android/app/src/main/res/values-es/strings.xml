<resources>
  <string name="app_description">La pantalla de inicio con la que hablas</string>
</resources>
