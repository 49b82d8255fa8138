<resources>
    <string name="app_name">Paintball Timer</string>
</resources>
