<resources>
    <string name="app_name">Backsight</string>
</resources>
