<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <shortcut
        android:enabled="true"
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="create_post"
        android:shortcutLongLabel="@string/create_post_long_label"
        android:shortcutShortLabel="@string/create_post_short_label">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="hookline://create"
            android:targetClass="app.hookline.ShortcutActivity"
            android:targetPackage="app.hookline" />
    </shortcut>

    <capability
        android:name="custom.actions.intent.CREATE_POST"
        app:queryPatterns="@array/create_post_queries">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.hookline.MainActivity"
            android:targetPackage="app.hookline">
            <url-template android:value="hookline://create{?idea}" />
            <parameter
                android:name="idea"
                android:key="idea"
                android:mimeType="https://schema.org/Text" />
        </intent>
    </capability>
</shortcuts>
