<resources>
    <string name="create_post_short_label">Crear</string>
    <string name="create_post_long_label">Crear una publicación</string>
</resources>
