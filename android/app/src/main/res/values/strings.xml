<resources>
    <string name="app_name">Daric</string>
</resources>
