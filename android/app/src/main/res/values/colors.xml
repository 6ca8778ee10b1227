<resources>
    <color name="page">#F8FAFC</color>
    <color name="brand">#4F46E5</color>
</resources>
