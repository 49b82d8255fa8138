<resources>
    <string name="app_name">PaintballTimer</string>
</resources>
