<resources>
    <color name="brand">#0B4F6C</color>
</resources>
