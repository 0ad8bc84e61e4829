<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#3E5DE7</color>
    <color name="launcher_background">#3E5DE7</color>
    <color name="shortcut_background">#FFDAD7</color>
</resources>
