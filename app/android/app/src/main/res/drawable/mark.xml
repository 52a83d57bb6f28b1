<!-- The paths of src/assets/logo.svg, inside the 66 dp circle that no launcher mask cuts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.68" android:scaleY="0.68" android:translateX="21.8" android:translateY="20.8">
        <path android:fillColor="#FFFFFF" android:pathData="M24 17h30a5 5 0 0 1 5 5v19.2A19 10 0 0 0 44 51v21.5l-5 4.5-5-4.5-5 4.5-5-4.5-5 4.5V22a5 5 0 0 1 5-5zM28 27a2 2 0 0 0 0 4h22a2 2 0 0 0 0-4zM28 37a2 2 0 0 0 0 4h14a2 2 0 0 0 0-4zM28 47a2 2 0 0 0 0 4h8a2 2 0 0 0 0-4z" />
        <path android:fillColor="#F9B429" android:pathData="M47.5 67.7a17.5 9 0 0 0 31 0V72a15.5 7 0 0 1-31 0zM47.5 57.7a17.5 9 0 0 0 31 0V62a15.5 7 0 0 1-31 0z" />
        <path android:fillColor="#FDD663" android:pathData="M47.5 51.5a15.5 7 0 0 1 31 0v1a15.5 7 0 0 1-31 0z" />
    </group>
</vector>
