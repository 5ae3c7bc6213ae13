<resources>
  <string name="app_name" translatable="false">Nimbo</string>
  <string name="app_description">The home screen you talk to</string>
</resources>
