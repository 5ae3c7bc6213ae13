<resources>
  <color name="primary">#0A68F0</color>
  <color name="window_background">#F2F2F7</color>
</resources>
