<resources>
    <color name="background">#0E1118</color>
    <color name="accent">#7F96FF</color>
</resources>
