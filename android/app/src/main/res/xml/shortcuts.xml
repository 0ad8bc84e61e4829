<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_record"
        android:shortcutId="record"
        android:shortcutLongLabel="@string/quick_record_description"
        android:shortcutShortLabel="@string/quick_record_label">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.margelo.nitro.systemintegration.QuickRecordActivity"
            android:targetPackage="app.tonewell" />
    </shortcut>
</shortcuts>
