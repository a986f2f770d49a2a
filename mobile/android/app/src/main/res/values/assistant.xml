<resources>
    <!-- Custom assistant intents support en-US only. -->
    <string-array name="create_post_queries" translatable="false">
        <item>create a post</item>
        <item>create a post about $idea</item>
        <item>write a post about $idea</item>
    </string-array>
</resources>
