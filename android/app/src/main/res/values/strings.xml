<resources>
    <string name="app_name">Reels Recorder</string>
</resources>
