<resources>
    <string name="app_name">Tsumoreshi</string>
</resources>
