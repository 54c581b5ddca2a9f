<resources>
    <color name="bootsplash_background">#10375C</color>
    <color name="ic_launcher_background">#10375C</color>
    <color name="primary">#10375C</color>
    <color name="window_background">#F7F9FC</color>
</resources>
