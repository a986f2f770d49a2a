<resources>
    <string name="create_post_short_label">Nuovo post</string>
    <string name="create_post_long_label">Crea un post</string>
</resources>
