<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M19,54a35,35 0,1 1,70,0a35,35 0,1 1,-70,0z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="radial" android:centerX="54" android:centerY="54" android:gradientRadius="35">
        <item android:offset="0.6" android:color="#993D6BFF" />
        <item android:offset="1" android:color="#003D6BFF" />
      </gradient>
    </aapt:attr>
  </path>
  <path android:pathData="M29,54a25,25 0,1 1,50,0a25,25 0,1 1,-50,0z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="radial" android:centerX="45" android:centerY="40" android:gradientRadius="42">
        <item android:offset="0" android:color="#FF9BE6FF" />
        <item android:offset="0.25" android:color="#FF5AC8FA" />
        <item android:offset="0.65" android:color="#FF0A68F0" />
        <item android:offset="1" android:color="#FF2A3FD0" />
      </gradient>
    </aapt:attr>
  </path>
  <path android:pathData="M29,54C38,42 47,50 55,53C64,56 72,55 78,47A25,25 0,1 1,29,54z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="34" android:startY="48" android:endX="70" android:endY="78">
        <item android:offset="0" android:color="#E60A68F0" />
        <item android:offset="1" android:color="#FF5856D6" />
      </gradient>
    </aapt:attr>
  </path>
  <path android:pathData="M34,69C42,70 48,66 55,62C63,57 72,57 78,61A25,25 0,0 1,34,69z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="38" android:startY="74" android:endX="76" android:endY="60">
        <item android:offset="0" android:color="#FF5856D6" />
        <item android:offset="1" android:color="#FFB483FF" />
      </gradient>
    </aapt:attr>
  </path>
  <path android:pathData="M29,54a25,25 0,1 1,50,0a25,25 0,1 1,-50,0z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="radial" android:centerX="54" android:centerY="54" android:gradientRadius="25">
        <item android:offset="0.78" android:color="#00BDEBFF" />
        <item android:offset="1" android:color="#66BDEBFF" />
      </gradient>
    </aapt:attr>
  </path>
</vector>
