import { createContext, runInContext } from 'node:vm';
import { name as componentName } from '../../../app.json';
import { createModuleGlobals, WINDOW_FRAME } from './nativeModules';

/** A new context has no web or Node API. These built-ins of V8 are also missing from Hermes. */
const MISSING_BUILT_INS = [
  ...['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly', 'console'],
  ...['Array.fromAsync', 'Array.prototype.toSorted', 'Map.groupBy', 'Object.groupBy'],
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    name => `Intl.${name}`,
  ),
];
const MIN_TASK_DELAY_MS = 1_000;
const WARNING_LOG_LEVEL = 2;

function listViews(views) {
  return views.flatMap(view => [view, ...listViews(view.children)]);
}

/** Keeps the view tree that React commits, and gives each new view the size of the window. */
function createFabricManager(onCommit) {
  let dispatchEvent;
  const cloneView = (view, props, children) => ({ ...view, props: { ...view.props, ...props }, children });
  return {
    registerEventHandler: handler => (dispatchEvent = handler),
    createNode(_tag, type, _rootTag, props, handle) {
      const insets = { top: 24, right: 0, bottom: 24, left: 0 };
      if (props?.onLayout) setTimeout(dispatchEvent, 0, handle, 'topLayout', { layout: WINDOW_FRAME });
      if (type === 'RNCSafeAreaProvider')
        setTimeout(dispatchEvent, 0, handle, 'topInsetsChange', { frame: WINDOW_FRAME, insets });
      return cloneView({ type }, props, []);
    },
    cloneNodeWithNewChildren: view => cloneView(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => cloneView(view, props, []),
    cloneNodeWithNewProps: (view, props) => cloneView(view, props, view.children),
    appendChild: (view, child) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views, view) => views.push(view),
    completeRoot: (_rootTag, views) => onCommit(listViews(views)),
    unstable_getCurrentEventPriority: () => 0,
    measure() {},
    measureInWindow() {},
    measureLayout() {},
  };
}

/** Starts the app in `code` on a stand-in for React Native's host. `onError` receives logged warnings and errors. */
export function runBundle(code, filename, { onCommit, onError }) {
  const context = createContext({
    ...createModuleGlobals(),
    // Delayed start-up tasks never run, so the result does not depend on the speed of the machine.
    setTimeout: (callback, delayMs) => (delayMs >= MIN_TASK_DELAY_MS ? 0 : setTimeout(callback, delayMs)),
    clearTimeout,
    setInterval,
    clearInterval,
    requestAnimationFrame: callback => setTimeout(() => callback(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
    nativeFabricUIManager: createFabricManager(onCommit),
    nativeLoggingHook: (message, level) => level >= WARNING_LOG_LEVEL && onError(message),
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
  });
  runInContext(MISSING_BUILT_INS.map(name => `delete globalThis.${name};`).join(''), context);
  runInContext(code, context, { filename, displayErrors: false });
  context.RN$AppRegistry.runApplication(componentName, { rootTag: 1, initialProps: {}, fabric: true });
}
