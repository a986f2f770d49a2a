<resources>
    <string name="create_post_short_label">Créer</string>
    <string name="create_post_long_label">Créer un post</string>
</resources>
