<resources>
    <color name="app_background">#FCFBF9</color>
    <color name="app_primary">#2F6F3F</color>
</resources>
