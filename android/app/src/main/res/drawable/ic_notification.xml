<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="768"
    android:viewportHeight="768">
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="M384,48 L656,150 L656,352 C656,518 547,656 384,720 C221,656 112,518 112,352 L112,150 Z M230,384 L346,499 L544,301 L493,250 L346,397 L282,333 Z" />
</vector>
