import { readFileSync } from 'node:fs';

// ViewerWebViewManager replaces the library's manager by name. No public API promises this, so an upgrade can end it.
const REACT_DIRECTORY = 'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react';
const LIBRARY_DIRECTORY = 'node_modules/react-native-webview/android/src/main/java/com/reactnativecommunity/webview';

test('React Native keeps the last eagerly created view manager of a name', () => {
  expect(readFileSync(`${REACT_DIRECTORY}/runtime/ReactInstance.kt`, 'utf8')).toContain(
    'viewManagerMap[viewManager.name] = viewManager',
  );
});

test('the library does not create its view manager on demand, which would take precedence', () => {
  expect(readFileSync(`${LIBRARY_DIRECTORY}/RNCWebViewPackage.java`, 'utf8')).not.toContain('ViewManagerOnDemand');
});

test('NimboPackage follows the autolinked packages', () => {
  expect(readFileSync('android/app/src/main/java/app/nimbo/NimboApplication.kt', 'utf8')).toContain(
    'PackageList(this).packages + NimboPackage()',
  );
});
