<resources>
    <string name="create_post_short_label">Neuer Post</string>
    <string name="create_post_long_label">Post erstellen</string>
</resources>
