<resources>
    <string name="app_name">Tonewell</string>
</resources>
