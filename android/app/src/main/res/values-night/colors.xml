<resources>
    <color name="primary">#8FBDF0</color>
    <color name="window_background">#0B1626</color>
</resources>
