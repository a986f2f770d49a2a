<resources>
    <string name="create_post_short_label">Novo post</string>
    <string name="create_post_long_label">Criar um post</string>
</resources>
