import {ExpoFetchModule} from './network';
import {notificationModules} from './notifications';
import {Emitter, expoModule, nothing, resolves, standIn} from './standIn';

const denied = resolves({status: 'denied'});
let lastUuid = 0;

/** A file or folder, which never exists. */
function Path(this: {uri: string}, uri: string): void {
  this.uri = uri;
}
Object.assign(Path.prototype, {exists: false, validatePath: nothing});

const modules = {
  ...notificationModules,
  ExpoFetchModule,
  ExponentConstants: {
    executionEnvironment: 'bare',
    manifest: JSON.stringify({
      android: {package: 'app.test'},
      extra: {hasMapsKey: true},
    }),
  },
  FileSystem: expoModule({
    FileSystemFile: Path,
    FileSystemDirectory: Path,
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
  }),
  ExpoLocalization: expoModule({
    getLocales: () => [{languageCode: 'it', languageTag: 'it-IT'}],
    getCalendars: () => [{timeZone: 'Europe/Rome'}],
  }),
  ExpoFontLoader: expoModule({getLoadedFonts: () => [], loadAsync: resolves()}),
  ExpoAsset: expoModule({downloadAsync: resolves('file:///asset')}),
  ExponentImagePicker: expoModule({getPendingResultAsync: resolves(null)}),
  ExpoLocation: expoModule({
    getForegroundPermissionsAsync: denied,
    requestForegroundPermissionsAsync: denied,
  }),
  // Not in the app, and looked for by its libraries.
  ExpoGo: null,
  ExpoUpdates: null,
  ExpoObserve: null,
  ExpoAppMetrics: null,
};

/** The global that expo-modules-core installs. */
export const expo = {
  EventEmitter: Emitter,
  NativeModule: Emitter,
  SharedObject: Emitter,
  SharedRef: Emitter,
  uuidv4: () => `uuid-${++lastUuid}`,
  getViewConfig: () => ({validAttributes: {}, directEventTypes: {}}),
  modules: standIn(modules, expoModule),
};
