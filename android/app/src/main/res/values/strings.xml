<resources>
    <string name="app_name">Understory</string>
</resources>
