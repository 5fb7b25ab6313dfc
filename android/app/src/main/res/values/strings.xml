<resources>
    <string name="app_name">Veldmark</string>
</resources>
