<resources>
    <string name="app_name">つもレシ</string>
</resources>
