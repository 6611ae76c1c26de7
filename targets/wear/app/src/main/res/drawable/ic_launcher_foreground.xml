<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M32,50v8" android:strokeColor="#55FFFFFF" android:strokeLineCap="round" android:strokeWidth="4" />
  <path android:pathData="M40,45v18" android:strokeColor="#88FFFFFF" android:strokeLineCap="round" android:strokeWidth="4" />
  <path android:pathData="M48,39v30" android:strokeColor="#BBFFFFFF" android:strokeLineCap="round" android:strokeWidth="4" />
  <path android:pathData="M56,44v20" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="4" />
  <path android:fillColor="#FF453A" android:pathData="M63,54a8,8 0,1 0,16 0a8,8 0,1 0,-16 0" />
</vector>
