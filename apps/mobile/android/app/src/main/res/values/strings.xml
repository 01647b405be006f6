<resources>
    <string name="app_name">Kinrelay</string>
</resources>
