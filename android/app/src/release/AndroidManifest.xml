<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Declared by src/main/AndroidManifest.xml. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
    <!-- Declared by react-native-file-access. -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
</manifest>
