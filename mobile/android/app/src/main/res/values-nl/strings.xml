<resources>
    <string name="create_post_short_label">Nieuwe post</string>
    <string name="create_post_long_label">Post maken</string>
</resources>
