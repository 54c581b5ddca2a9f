<resources>
    <string name="app_name">مدماك</string>
</resources>
