<resources>
    <string name="app_name" translatable="false">Tonewell</string>
</resources>
