<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- A release has no network access, even if a Maven dependency declares the permission. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
