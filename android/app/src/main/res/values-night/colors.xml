<resources>
    <color name="app_background">#0F172A</color>
    <color name="app_primary">#6FCF85</color>
</resources>
