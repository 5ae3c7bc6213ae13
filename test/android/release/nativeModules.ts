export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

const DISPLAY_METRICS = { ...WINDOW_FRAME, scale: 2, fontScale: 1 };
const STORED_VALUES = new Map([['isOnboardingComplete', '{"version":1,"data":true}']]);

/** Adds `createMethod(name)` to `members` for every missing name that can be a method. */
function addDefaultMethods(members, createMethod) {
  const isMethodName = name => typeof name === 'string' && /^(?!then$|toJSON$)[a-z]/i.test(name);
  return new Proxy(members, {
    get: (_, name) => (name in members || !isMethodName(name) ? members[name] : createMethod(name)),
    // Worklets recognizes a JSI host object by this.
    has: () => true,
  });
}

function createHostObject(members = {}) {
  return addDefaultMethods(members, () => createHostObject(() => createHostObject()));
}

function createDefaultMethod(name) {
  if (name === 'getConstants') return () => ({});
  if (name.startsWith('install')) return () => true;
  if (/^on[A-Z]/.test(name)) return () => ({ remove() {} });
  return async () => (name.startsWith('list') ? [] : undefined);
}

/** The results that Home needs and `createDefaultMethod` does not give. */
const MODULE_MEMBERS = {
  AppState: { getConstants: () => ({ initialAppState: 'active' }) },
  Appearance: { getColorScheme: () => 'dark' },
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS } }) },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  NimboNotificationListener: { getActiveNotifications: async () => ({ dottedApps: [], threads: [] }) },
  NimboSystem: {
    getBuildSettings: () => ({ appVersion: '1.0.0', backendUrl: 'https://nimbo.invalid' }),
    getLocale: () => ({ languageCode: 'en', regionCandidates: ['US'], uses24HourClock: false }),
    getTimeZone: () => 'UTC',
  },
  NimboWindowTracker: { getActiveWindowId: () => 'home' },
  NotifeeApiModule: { getDisplayedNotifications: async () => [], getTriggerNotificationIds: async () => [] },
  PlatformConstants: { getConstants: () => ({ Version: 36, reactNativeVersion: { major: 0, minor: 86 } }) },
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async (_database, keys) => keys.map(key => ({ key, value: STORED_VALUES.get(key) ?? null })),
  },
  RNCNetInfo: { getCurrentState: async () => ({ isConnected: false, isInternetReachable: false }) },
  RNPermissions: {
    checkMultiple: async names => Object.fromEntries(names.map(name => [name, 'denied'])),
    checkNotifications: async () => ({ status: 'denied' }),
  },
};

/** Returns the globals through which a bundle reaches native modules and JSI libraries. */
export function createModuleGlobals() {
  const getModule = (_, name) =>
    name === 'NativeReactNativeFeatureFlagsCxx'
      ? addDefaultMethods({}, () => () => undefined)
      : addDefaultMethods(MODULE_MEMBERS[name] ?? {}, createDefaultMethod);
  const getStaticFeatureFlag = () => false;
  return {
    nativeModuleProxy: new Proxy({}, { get: getModule }),
    SkiaApi: createHostObject(),
    SkiaViewApi: createHostObject(),
    __reanimatedModuleProxy: createHostObject({ getStaticFeatureFlag, getSettledUpdates: () => [] }),
    __workletsModuleProxy: createHostObject({ getStaticFeatureFlag }),
  };
}
