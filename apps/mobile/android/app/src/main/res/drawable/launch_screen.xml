<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/hero" />
  <item android:drawable="@drawable/logo" android:width="120dp" android:height="120dp" android:gravity="center" />
</layer-list>
