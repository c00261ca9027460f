<resources>
    <color name="page">#000000</color>
    <color name="accent">#3ad04b</color>
    <bool name="light_page">false</bool>
</resources>
