<resources>
    <string name="app_name">Hornero</string>
</resources>
