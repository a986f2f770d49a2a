<resources>
    <color name="app_background">#000000</color>
    <color name="app_primary">#4A5BE8</color>
    <color name="app_accent_text">#A09AFF</color>
</resources>
