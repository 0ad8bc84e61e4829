<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/shortcut_background" />
    <foreground>
        <inset android:inset="35%">
            <shape android:shape="oval">
                <solid android:color="#CF202D" />
            </shape>
        </inset>
    </foreground>
</adaptive-icon>
