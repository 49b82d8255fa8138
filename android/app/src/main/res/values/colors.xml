<resources>
    <color name="launch_background">#0b0e11</color>
</resources>
