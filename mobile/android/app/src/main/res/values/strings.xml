<resources>
    <string name="app_name" translatable="false">Hookline</string>
    <string name="create_post_short_label">New post</string>
    <string name="create_post_long_label">Create a post</string>
</resources>
