<resources>
    <string name="app_name">Oncemore</string>
</resources>
