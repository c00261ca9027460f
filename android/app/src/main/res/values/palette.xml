<resources>
    <color name="page">#ffffff</color>
    <color name="accent">#07730c</color>
    <bool name="light_page">true</bool>
</resources>
