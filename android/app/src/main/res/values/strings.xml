<resources>
    <string name="app_name">Yesterway</string>
</resources>
