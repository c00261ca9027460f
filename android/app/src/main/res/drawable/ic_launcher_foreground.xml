<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1664"
    android:viewportHeight="1664">
    <!-- Launchers may mask everything outside the middle 66 dp. -->
    <group android:translateX="448" android:translateY="448">
        <path
            android:fillColor="#3ad04b"
            android:fillType="evenOdd"
            android:pathData="M384,48 L656,150 L656,352 C656,518 547,656 384,720 C221,656 112,518 112,352 L112,150 Z M230,384 L346,499 L544,301 L493,250 L346,397 L282,333 Z" />
    </group>
</vector>
