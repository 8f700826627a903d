<resources>
    <string name="app_name" translatable="false">Waxwing</string>
</resources>
