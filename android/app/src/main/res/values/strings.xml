<resources>
    <string name="app_name">Mohar</string>
</resources>
