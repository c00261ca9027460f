<resources>
    <string name="app_name">Backup Monitor</string>
</resources>
