import {cancel, later, uptime} from './clock';
import {noteError, setup} from './engine';
import {nothing, resolves, standIn} from './standIn';

type Work = (didTimeout: boolean) => Work | undefined;

const WARNING_LEVEL = 2;
const NORMAL_PRIORITY = 3;
const screen = {width: 360, height: 740, scale: 2, fontScale: 1};
const settled = Promise.resolve();

function withConstants(constants: object = {}): object {
  return standIn({getConstants: () => constants});
}

const linking = standIn({getInitialURL: resolves(null), openURL: resolves()});
const modules = {
  PlatformConstants: withConstants({
    reactNativeVersion: {major: 0, minor: 86, patch: 3},
    Version: 34,
    osVersion: '27.0',
    interfaceIdiom: 'phone',
  }),
  DeviceInfo: withConstants({
    Dimensions: {window: screen, screen},
    isEdgeToEdge: true,
  }),
  SourceCode: withConstants({scriptURL: `file:///${setup.platform}.bundle`}),
  I18nManager: withConstants({isRTL: false, localeIdentifier: 'it_IT'}),
  AppState: withConstants({initialAppState: 'active'}),
  StatusBarManager: withConstants({HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0}),
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: {
      insets: {top: 24, bottom: 16, left: 0, right: 0},
      frame: {x: 0, y: 0, width: screen.width, height: screen.height},
    },
  }),
  NativeMicrotasksCxx: {
    queueMicrotask: (run: () => void) => settled.then(run).catch(noteError),
  },
  RNCNetInfo: standIn({
    getCurrentState: resolves({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
    }),
  }),
  IntentAndroid: linking,
  LinkingManager: linking,
  // Optional modules, which the app does without.
  BlobModule: null,
  DevLoadingView: null,
  EXDevLauncher: null,
  ExpoGo: null,
  ExponentConstants: null,
  NativeIdleCallbacksCxx: null,
  NativePerformanceCxx: null,
  NativeUnimoduleProxy: null,
};

const nativeRuntimeScheduler = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: NORMAL_PRIORITY,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_scheduleCallback(_priority: number, first: Work) {
    const task = {id: 0};
    function queue(work?: Work): void {
      if (typeof work === 'function') task.id = later(() => queue(work(false)));
    }
    queue(first);
    return task;
  },
  unstable_cancelCallback: (task: {id: number}) => cancel(task.id),
  unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
  unstable_shouldYield: () => false,
  unstable_requestPaint: nothing,
  unstable_now: uptime,
};

/** What React Native's runtime defines before it loads a bundle. */
export const reactNativeGlobals = {
  window: globalThis,
  self: globalThis,
  global: globalThis,
  nativeModuleProxy: standIn(modules, withConstants),
  nativeRuntimeScheduler,
  nativeLoggingHook: (text: string, level: number) =>
    level >= WARNING_LEVEL && noteError(text),
  RN$Bridgeless: true,
  RN$handleException: noteError,
  RN$registerCallableModule: nothing,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
};
