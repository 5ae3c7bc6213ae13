import { generateJavaSpecs } from '../../scripts/android/codegen';
import { checkImports } from '../../scripts/android/contracts/imports';
import { checkJniSymbols } from '../../scripts/android/contracts/jni';
import { checkComponents, checkPermissions } from '../../scripts/android/contracts/manifest';
import { loadAndroidProject, MAIN_DIRECTORY } from '../../scripts/android/contracts/project';
import { checkResources, checkStrings } from '../../scripts/android/contracts/resources';
import {
  checkEmitCalls,
  checkGeneratedSpecs,
  checkOverrides,
  checkRegistrations,
} from '../../scripts/android/contracts/specs';

const project = loadAndroidProject();

function editSource(baseProject, fileName, searchText, replacement) {
  const path = Object.keys(baseProject.sources).find(path => path.endsWith(`/${fileName}`));
  const source = baseProject.sources[path];
  expect(source).toContain(searchText);
  return { ...baseProject, sources: { ...baseProject.sources, [path]: source.replace(searchText, replacement) } };
}

test.each([
  ['codegen generates every module spec', checkGeneratedSpecs],
  ['every spec method has a Kotlin override with the same signature', checkOverrides],
  ['every emit call is in the spec and is guarded', checkEmitCalls],
  ['every module and view manager is registered', checkRegistrations],
  ['the manifest and the Kotlin components match', checkComponents],
  ['every used permission is declared', checkPermissions],
  ['every referenced resource exists', checkResources],
  ['every string is valid and translated', checkStrings],
  ['every import resolves', checkImports],
  ['every external function has a JNI symbol', checkJniSymbols],
])('%s', (_description, check) => {
  expect(check(project)).toEqual([]);
});

describe('fault injection', () => {
  test('reports a spec that codegen skipped', () => {
    expect(checkGeneratedSpecs({ ...project, generatedJava: {} })).toContain(
      'src/native/specs/NativeApps.ts: codegen generated no Android spec',
    );
  });

  // prettier-ignore
  test.each([
    ['must override launchApp(String, Promise): Unit', checkOverrides, 'AppsModule.kt', 'fun launchApp', 'fun startApp'],
    ['declares speakChunks(ReadableArray, String, Float, Promise)', checkOverrides, 'SpeechSynthesizerModule.kt', 'rate: Double', 'rate: Float'],
    ['declares speakChunks(ReadableArray, String, Double?, Promise)', checkOverrides, 'SpeechSynthesizerModule.kt', 'rate: Double', 'rate: Double?'],
    ['declares launchApp(String): Unit', checkOverrides, 'AppsModule.kt', 'appId: String, promise: Promise', 'appId: String'],
    ['declares getTimeZone(): Int', checkOverrides, 'SystemModule.kt', 'getTimeZone(): String', 'getTimeZone(): Int'],
    ['declares stopSpeaking(): <inferred>', checkOverrides, 'SpeechSynthesizerModule.kt', 'stopSpeaking() {', 'stopSpeaking() = handler.post {'],
    ['AppsModule.initialise overrides nothing', checkOverrides, 'AppsModule.kt', 'fun initialize', 'fun initialise'],
    ['must override listApps', checkOverrides, 'AppsModule.kt', 'override fun listApps', '// override fun listApps'],
    ['NativeAppsSpec has no Kotlin implementation', checkOverrides, 'AppsModule.kt', ': NativeAppsSpec(', ': BaseJavaModule('],
    ['emitOnAppChange is not an event', checkEmitCalls, 'AppsModule.kt', 'emitOnAppsChange', 'emitOnAppChange'],
    ['emitOnHomePress has the wrong argument count', checkEmitCalls, 'WindowTrackerModule.kt', 'emitOnHomePress()', 'emitOnHomePress(it)'],
    ['emitOnAppsChange needs the guard', checkEmitCalls, 'AppsModule.kt', 'if (mEventEmitterCallback != null) ', ''],
    ['AppsModule is not registered', checkRegistrations, 'AppsRegistrations.kt', 'NativeAppsSpec.NAME', 'NativeSystemSpec.NAME'],
    ['SystemModule is not registered', checkRegistrations, 'NimboPackage.kt', 'coreRegistrations,', ''],
    ['declares app.nimbo.MainActivity, which does not exist', checkComponents, 'AndroidManifest.xml', '.windows.HomeActivity', '.MainActivity'],
    ['app.nimbo.windows.HomeActivity is not declared', checkComponents, 'AndroidManifest.xml', '.windows.HomeActivity', '.MainActivity'],
    ['UnlistedReceiver is not declared', checkComponents, 'Broadcasts.kt', '/** Calls', 'class UnlistedReceiver : BroadcastReceiver()\n/** Calls'],
    ['no android:exported', checkComponents, 'AndroidManifest.xml', 'android:exported="true"', ''],
    ['permission RECORD_AUDIO is not declared', checkPermissions, 'AndroidManifest.xml', 'RECORD_AUDIO', 'RECORD_SOUND'],
    ['resource xml/backup_rules does not exist', checkResources, 'AndroidManifest.xml', '@xml/data_extraction_rules', '@xml/backup_rules'],
    ['resource string/home_window_id does not exist', checkResources, 'HomeActivity.kt', '= WINDOW_ID', '= getString(R.string.home_window_id)'],
    ['malformed XML', checkResources, 'values/themes.xml', '</style>', ''],
    ['app_description has no Spanish value', checkStrings, 'values-es/strings.xml', 'app_description', 'app_summary'],
    ['app_description is defined twice', checkStrings, 'values/strings.xml', '</resources>', '<string name="app_description">Home</string></resources>'],
    ['app_name has an unescaped apostrophe', checkStrings, 'values/strings.xml', '>Nimbo<', ">Nimbo's<"],
    ['import com.facebook.react.Promise has no', checkImports, 'AppsModule.kt', 'react.bridge.Promise', 'react.Promise'],
    ['ReactLifecycleStateManager has no public declaration', checkImports, 'AppsModule.kt', 'bridge.Promise', 'runtime.ReactLifecycleStateManager'],
    ['DefaultReactHost.createReactHost has no', checkImports, 'NimboApplication.kt', '.getDefaultReactHost', '.createReactHost'],
    ['import com.swmansion.rnscreens.RNScreensFragmentFactory has no', checkImports, 'WindowActivity.kt', 'fragment.restoration.', ''],
    ['import app.nimbo.system.toWritableMap has no', checkImports, 'AppsModule.kt', 'bridge.toWritableMap', 'system.toWritableMap'],
    ['import androidx.core.content.FileProvider has no', checkImports, 'build.gradle', 'androidx.core:', 'androidx.media:'],
    ['exports Java_app_nimbo_system_SystemModule_resetCache', checkJniSymbols, 'SystemModule.kt', 'external fun resetHermesTimeZoneCache', 'external fun resetCache'],
    ['no source in CMakeLists.txt exports', checkJniSymbols, 'CMakeLists.txt', 'system/TimeZoneCache.cpp', ''],
  ])('reports "%s"', (expectedMessage, check, fileName, searchText, replacement) => {
    expect(check(editSource(project, fileName, searchText, replacement))).toContainEqual(expect.stringContaining(expectedMessage));
  });
});

describe('view managers', () => {
  const managerSource = `package app.nimbo.gauge

class GaugeManager :
    SimpleViewManager<GaugeView>(),
    GaugeManagerInterface<GaugeView> {
    override fun getName(): String = "Gauge"

    override fun getDelegate(): ViewManagerDelegate<GaugeView> = GaugeManagerDelegate(this)

    override fun setLevel(view: GaugeView, value: Int) {}

    override fun setLabel(view: GaugeView, value: String?) {}
}
`;
  let gaugeProject;

  beforeAll(() => {
    const unregisteredProject = {
      ...project,
      sources: { ...project.sources, [`${MAIN_DIRECTORY}/java/app/nimbo/gauge/GaugeManager.kt`]: managerSource },
      generatedJava: generateJavaSpecs('test/android/fixtures'),
    };
    gaugeProject = editSource(
      unregisteredProject,
      'AppsRegistrations.kt',
      'listOf(',
      'listOf(ViewManagerRegistration(::GaugeManager),',
    );
  });

  test('accepts a correct implementation', () => {
    expect([...checkOverrides(gaugeProject), ...checkRegistrations(gaugeProject)]).toEqual([]);
  });

  test.each([
    ['must override setLevel(T, Int)', checkOverrides, 'GaugeManager.kt', 'value: Int', 'value: Double'],
    ['must override setLabel(T, String?)', checkOverrides, 'GaugeManager.kt', 'String?', 'String'],
    ['must contain "Gauge"', checkRegistrations, 'GaugeManager.kt', '"Gauge"', '"GaugeView"'],
    ['GaugeManager is not registered', checkRegistrations, 'AppsRegistrations.kt', '::GaugeManager', '::DialManager'],
  ])('reports "%s"', (expectedMessage, check, ...edit) => {
    expect(check(editSource(gaugeProject, ...edit))).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
