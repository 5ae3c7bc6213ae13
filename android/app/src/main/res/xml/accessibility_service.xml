<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
  android:accessibilityFeedbackType="feedbackGeneric"
  android:accessibilityFlags="flagRequestAccessibilityButton|flagRetrieveInteractiveWindows"
  android:canRetrieveWindowContent="true"
  android:description="@string/accessibility_service_description"
  android:isAccessibilityTool="false"
  android:summary="@string/accessibility_service_summary" />
