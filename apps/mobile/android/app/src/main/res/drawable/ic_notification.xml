<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar draws only the alpha channel, which would make the launcher icon a square. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M12,21L4.2,13.2A5.2,5.2 0,0 1,12 6.3A5.2,5.2 0,0 1,19.8 13.2Z" />
</vector>
