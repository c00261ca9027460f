<resources>
    <string name="app_name">BackupMonitor</string>
</resources>
