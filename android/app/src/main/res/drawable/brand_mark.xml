<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,30L77,70H31Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:fillColor="#FF6B1A"
        android:pathData="M47.5,56.5a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0" />
</vector>
