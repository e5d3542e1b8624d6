<resources>
    <string name="app_name" translatable="false">Miette</string>
</resources>
