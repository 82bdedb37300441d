<!-- The silhouette of assets/logo.svg. Android draws only the alpha channel of a status bar icon. -->
<vector
  xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="120"
  android:viewportHeight="120">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M17 104C13 72 32 50 60 50s47 22 43 54H88c3-20-1-36-14-36s-18 16-13 36z" />
  <path android:fillColor="#FFFFFFFF" android:pathData="M6 108h108v6H6z" />
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M23 19l20 7c7-4 13-6 20-7 1-8 5-12 11-12 5 0 8 3 9 6l10 3-10 3c0 15-8 24-21 24-8 0-14-3-19-8L25 27z" />
</vector>
