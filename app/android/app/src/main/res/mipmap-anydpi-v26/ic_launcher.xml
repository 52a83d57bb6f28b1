<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/accent" />
    <foreground android:drawable="@drawable/mark" />
    <!-- A themed icon uses only the shape, and the mark's gaps are real holes. -->
    <monochrome android:drawable="@drawable/mark" />
</adaptive-icon>
