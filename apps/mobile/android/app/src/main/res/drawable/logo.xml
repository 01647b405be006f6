<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M47,82.2A29,29 0 1 1 61,25.8" android:strokeColor="#FFFFFF" android:strokeWidth="8" android:strokeLineCap="round" />
  <path android:pathData="M73.8,32.8A29,29 0 0 1 61.5,82" android:strokeColor="#FDBA74" android:strokeWidth="8" android:strokeLineCap="round" />
  <path android:pathData="M46.5,46a7.5,7.5 0 1 0 15,0a7.5,7.5 0 1 0 -15,0z" android:fillColor="#FFFFFF" />
  <path android:pathData="M41.5,66a13.5,13.5 0 0 1 25,0a17.5,17.5 0 0 1 -25,0z" android:fillColor="#FFFFFF" />
</vector>
