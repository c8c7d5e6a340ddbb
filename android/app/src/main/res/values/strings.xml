<resources>
    <string name="app_name">Rotapenny</string>
</resources>
