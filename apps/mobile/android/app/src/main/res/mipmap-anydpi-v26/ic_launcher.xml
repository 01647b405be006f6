<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/hero" />
  <foreground><inset android:drawable="@drawable/logo" android:inset="14%" /></foreground>
  <monochrome><inset android:drawable="@drawable/logo" android:inset="14%" /></monochrome>
</adaptive-icon>
