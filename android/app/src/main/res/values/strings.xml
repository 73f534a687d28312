<resources>
    <string name="app_name">Snugpoint</string>
</resources>
