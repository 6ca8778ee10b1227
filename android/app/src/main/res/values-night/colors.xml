<resources>
    <color name="page">#0B1020</color>
    <color name="brand">#A5B4FC</color>
</resources>
