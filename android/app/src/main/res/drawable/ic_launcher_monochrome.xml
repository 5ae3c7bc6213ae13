<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M29,54A25,25 0,0 1,76.4,42.9C71,52 64,53 56,50C47,46 38,41 29,54z" />
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M30,61C38,47 45,50 54,54C63,58 72,58 78.6,49.5A25,25 0,0 1,30,61z" />
</vector>
