<resources>
    <string name="app_name">Waykeep</string>
</resources>
