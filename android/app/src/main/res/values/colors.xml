<resources>
  <color name="home_background">#0B0D26</color>
  <color name="primary">#0A68F0</color>
  <color name="window_background">#F2F2F7</color>
</resources>
