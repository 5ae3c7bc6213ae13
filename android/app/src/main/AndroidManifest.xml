<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.ACTIVITY_RECOGNITION" />
  <uses-permission android:name="android.permission.CALL_PHONE" />
  <uses-permission android:name="android.permission.CAMERA" />
  <uses-permission android:name="android.permission.INTERNET" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.READ_CALENDAR" />
  <uses-permission android:name="android.permission.READ_CONTACTS" />
  <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" />
  <uses-permission android:name="android.permission.RECORD_AUDIO" />
  <uses-permission android:name="android.permission.REQUEST_DELETE_PACKAGES" />
  <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" />
  <uses-permission android:name="android.permission.SET_WALLPAPER" />
  <uses-permission android:name="android.permission.USE_FULL_SCREEN_INTENT" />
  <uses-permission android:name="android.permission.VIBRATE" />
  <uses-permission android:name="android.permission.WAKE_LOCK" />
  <uses-permission android:name="android.permission.WRITE_CALENDAR" />
  <!-- react-native-fs declares the write permission, from which the manifest merger derives the read permission. -->
  <uses-permission
    android:name="android.permission.READ_EXTERNAL_STORAGE"
    tools:node="remove" />
  <uses-permission
    android:name="android.permission.WRITE_EXTERNAL_STORAGE"
    tools:node="remove" />

  <uses-feature android:name="android.hardware.camera" android:required="false" />
  <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />
  <uses-feature android:name="android.hardware.microphone" android:required="false" />
  <uses-feature android:name="android.hardware.sensor.stepcounter" android:required="false" />
  <uses-feature android:name="android.hardware.telephony" android:required="false" />

  <queries>
    <!-- Apps, their widgets and icon packs -->
    <intent>
      <action android:name="android.intent.action.MAIN" />
      <category android:name="android.intent.category.LAUNCHER" />
    </intent>
    <intent>
      <action android:name="android.appwidget.action.APPWIDGET_UPDATE" />
    </intent>
    <intent>
      <action android:name="org.adw.ActivityStarter.THEMES" />
    </intent>
    <intent>
      <action android:name="com.novalauncher.THEME" />
    </intent>

    <!-- Speech engines -->
    <intent>
      <action android:name="android.speech.RecognitionService" />
    </intent>
    <intent>
      <action android:name="android.intent.action.TTS_SERVICE" />
    </intent>

    <!-- Calls, messages and links -->
    <intent>
      <action android:name="android.intent.action.DIAL" />
      <data android:scheme="tel" />
    </intent>
    <intent>
      <action android:name="android.intent.action.SENDTO" />
      <data android:scheme="smsto" />
    </intent>
    <!-- Required by Telephony.Sms.getDefaultSmsPackage. -->
    <intent>
      <action android:name="android.provider.Telephony.SMS_DELIVER" />
    </intent>
    <intent>
      <action android:name="android.intent.action.VIEW" />
      <data android:scheme="https" />
    </intent>
    <package android:name="com.whatsapp" />
    <package android:name="com.whatsapp.w4b" />
    <package android:name="org.telegram.messenger" />
    <package android:name="org.thoughtcrime.securesms" />
    <intent>
      <action android:name="android.media.action.STILL_IMAGE_CAMERA" />
    </intent>
  </queries>

  <application
    android:name=".NimboApplication"
    android:allowBackup="false"
    android:dataExtractionRules="@xml/data_extraction_rules"
    android:description="@string/app_description"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:supportsRtl="false"
    android:theme="@style/Theme.Nimbo"
    android:usesCleartextTraffic="${usesCleartextTraffic}"
    tools:replace="android:allowBackup,android:supportsRtl">

    <!-- Without assetsPaths, mcc and mnc, a new wallpaper or SIM card recreates a window and resets its navigation. -->
    <activity
      android:name=".windows.HomeActivity"
      android:clearTaskOnLaunch="true"
      android:configChanges="assetsPaths|keyboard|keyboardHidden|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:excludeFromRecents="true"
      android:exported="true"
      android:launchMode="singleTask"
      android:screenOrientation="nosensor"
      android:stateNotNeeded="true"
      android:theme="@style/Theme.Nimbo.Home"
      android:windowSoftInputMode="adjustResize">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.HOME" />
        <category android:name="android.intent.category.DEFAULT" />
      </intent-filter>
    </activity>

    <activity
      android:name=".windows.HomeForwardingActivity"
      android:excludeFromRecents="true"
      android:exported="true"
      android:taskAffinity=""
      android:theme="@android:style/Theme.NoDisplay">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
    </activity>

    <provider
      android:name=".system.SharedFileProvider"
      android:authorities="${applicationId}.sharedfiles"
      android:exported="false"
      android:grantUriPermissions="true">
      <meta-data
        android:name="android.support.FILE_PROVIDER_PATHS"
        android:resource="@xml/shared_file_paths" />
    </provider>

    <activity
      android:name=".shortcuts.PinShortcutActivity"
      android:excludeFromRecents="true"
      android:exported="true"
      android:taskAffinity=""
      android:theme="@android:style/Theme.Translucent.NoTitleBar">
      <intent-filter>
        <action android:name="android.content.pm.action.CONFIRM_PIN_SHORTCUT" />
      </intent-filter>
    </activity>

    <activity
      android:name=".alerts.RingingActivity"
      android:configChanges="assetsPaths|keyboard|keyboardHidden|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:excludeFromRecents="true"
      android:exported="false"
      android:launchMode="singleTask"
      android:screenOrientation="nosensor"
      android:showWhenLocked="true"
      android:taskAffinity="${applicationId}.ringing"
      android:theme="@style/Theme.Nimbo.Home"
      android:turnScreenOn="true" />

    <activity
      android:name=".alerts.ScheduleActivity"
      android:configChanges="assetsPaths|keyboard|keyboardHidden|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:excludeFromRecents="true"
      android:exported="false"
      android:launchMode="singleTask"
      android:taskAffinity="${applicationId}.schedule"
      android:windowSoftInputMode="adjustResize" />

    <receiver
      android:name=".alerts.RescheduleReceiver"
      android:exported="false">
      <intent-filter>
        <action android:name="android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED" />
        <action android:name="android.intent.action.BOOT_COMPLETED" />
        <action android:name="android.intent.action.MY_PACKAGE_REPLACED" />
        <action android:name="android.intent.action.TIMEZONE_CHANGED" />
        <action android:name="android.intent.action.TIME_SET" />
      </intent-filter>
    </receiver>

    <receiver
      android:name=".alerts.LockedBootReceiver"
      android:directBootAware="true"
      android:exported="false"
      android:process=":lockedboot">
      <intent-filter>
        <action android:name="android.intent.action.LOCKED_BOOT_COMPLETED" />
      </intent-filter>
    </receiver>

    <service
      android:name=".steps.StepSamplingService"
      android:exported="false"
      android:permission="android.permission.BIND_JOB_SERVICE" />

    <activity
      android:name=".screenaccess.AssistActivity"
      android:configChanges="assetsPaths|keyboard|keyboardHidden|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:excludeFromRecents="true"
      android:exported="false"
      android:taskAffinity="${applicationId}.assist"
      android:theme="@style/Theme.Nimbo.Translucent"
      android:windowSoftInputMode="adjustResize" />

    <activity
      android:name=".screenaccess.AssistForwardingActivity"
      android:excludeFromRecents="true"
      android:exported="true"
      android:taskAffinity=""
      android:theme="@android:style/Theme.NoDisplay">
      <intent-filter>
        <action android:name="android.intent.action.ASSIST" />
        <category android:name="android.intent.category.DEFAULT" />
      </intent-filter>
    </activity>

    <service
      android:name=".screenaccess.NimboAccessibilityService"
      android:exported="true"
      android:label="@string/app_name"
      android:permission="android.permission.BIND_ACCESSIBILITY_SERVICE">
      <intent-filter>
        <action android:name="android.accessibilityservice.AccessibilityService" />
      </intent-filter>
      <meta-data
        android:name="android.accessibilityservice"
        android:resource="@xml/accessibility_service" />
    </service>

    <service
      android:name=".notificationlistener.NimboNotificationListener"
      android:exported="false"
      android:label="@string/app_name"
      android:permission="android.permission.BIND_NOTIFICATION_LISTENER_SERVICE">
      <intent-filter>
        <action android:name="android.service.notification.NotificationListenerService" />
      </intent-filter>
    </service>

    <activity
      android:name=".viewer.ViewerActivity"
      android:autoRemoveFromRecents="true"
      android:configChanges="assetsPaths|keyboard|keyboardHidden|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:documentLaunchMode="always"
      android:exported="true"
      android:maxRecents="5"
      android:taskAffinity="${applicationId}.viewer"
      android:theme="@style/Theme.Nimbo"
      android:windowSoftInputMode="adjustResize">
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:scheme="content" />
        <data android:mimeType="application/epub+zip" />
        <data android:mimeType="application/json" />
        <data android:mimeType="application/octet-stream" />
        <data android:mimeType="application/pdf" />
        <data android:mimeType="application/vnd.ms-excel" />
        <data android:mimeType="application/vnd.oasis.opendocument.graphics" />
        <data android:mimeType="application/vnd.oasis.opendocument.presentation" />
        <data android:mimeType="application/vnd.oasis.opendocument.presentation-flat-xml" />
        <data android:mimeType="application/vnd.oasis.opendocument.spreadsheet" />
        <data android:mimeType="application/vnd.oasis.opendocument.spreadsheet-flat-xml" />
        <data android:mimeType="application/vnd.oasis.opendocument.text" />
        <data android:mimeType="application/vnd.oasis.opendocument.text-flat-xml" />
        <data android:mimeType="application/vnd.openxmlformats-officedocument.presentationml.presentation" />
        <data android:mimeType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet" />
        <data android:mimeType="application/vnd.openxmlformats-officedocument.wordprocessingml.document" />
        <data android:mimeType="application/x-zip-compressed" />
        <data android:mimeType="application/zip" />
        <data android:mimeType="audio/*" />
        <data android:mimeType="image/*" />
        <data android:mimeType="text/*" />
        <data android:mimeType="video/*" />
      </intent-filter>
      <intent-filter>
        <action android:name="android.intent.action.SEND" />
        <category android:name="android.intent.category.DEFAULT" />
        <data android:mimeType="*/*" />
      </intent-filter>
    </activity>
  </application>
</manifest>
