<resources>
  <style name="Theme.Nimbo" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="colorPrimary">@color/primary</item>
    <!-- Text fields draw their own borders, and AppCompat's underline drawable can crash TextInput. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:forceDarkAllowed">false</item>
    <item name="android:windowBackground">@color/window_background</item>
  </style>

  <style name="Theme.Nimbo.Home">
    <item name="android:windowBackground">@color/home_background</item>
  </style>

  <!-- For a window that is shown over another app. -->
  <style name="Theme.Nimbo.Translucent">
    <item name="android:windowAnimationStyle">@null</item>
    <item name="android:windowBackground">@android:color/transparent</item>
    <item name="android:windowIsTranslucent">true</item>
  </style>
</resources>
