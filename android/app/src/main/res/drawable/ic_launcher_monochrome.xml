<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#59FFFFFF"
    android:pathData="M29,54a25,25 0,1 1,50,0a25,25 0,1 1,-50,0z" />
  <path
    android:fillColor="#80FFFFFF"
    android:pathData="M29,54C38,42 47,50 55,53C64,56 72,55 78,47A25,25 0,1 1,29,54z" />
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M34,69C42,70 48,66 55,62C63,57 72,57 78,61A25,25 0,0 1,34,69z" />
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M28,54a26,26 0,1 1,52,0a26,26 0,1 1,-52,0zM31,54a23,23 0,1 0,46,0a23,23 0,1 0,-46,0z" />
</vector>
