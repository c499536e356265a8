// Fakes of the native modules, with the names, arguments and results of their Swift and Kotlin sources.
// By default the user grants every permission and confirms every picker. A test overrides single calls.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const defaultImplementations = new Map();
let fileCount = 0;

function createNativeFunction(implementation) {
  const nativeFunction = jest.fn(implementation);
  defaultImplementations.set(nativeFunction, implementation);
  return nativeFunction;
}

export function resetNativeModules() {
  for (const [nativeFunction, implementation] of defaultImplementations) {
    nativeFunction.mockReset().mockImplementation(implementation);
  }
}

export const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true, expires: 'never' },
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true, expires: 'never' },
  denied: { status: 'denied', granted: false, canAskAgain: false, expires: 'never' },
};

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/** Creates a file of three bytes in `directory` and returns its URI. */
function createFile(directory, extension) {
  const file = new File(directory, `file-${fileCount++}.${extension}`);
  file.create({ intermediates: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file.uri;
}

export function createCacheFile(directoryName, extension) {
  return createFile(new Directory(Paths.cache, directoryName), extension);
}

export async function createImagePickerResult() {
  const asset = { type: 'image', uri: createCacheFile('ImagePicker', 'heic'), width: 3024, height: 4032 };
  return { canceled: false, assets: [asset] };
}

/** The native steps behind the image manipulator's shared objects. */
export const imageCodec = {
  decode: createNativeFunction(async (_uri) => ({ width: 3024, height: 4032 })),
  encode: createNativeFunction(async ({ format }) => createCacheFile('ImageManipulator', format)),
  unreleasedObjects: new Set(),
};

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => imageCodec.unreleasedObjects.delete(sharedObject) };
  imageCodec.unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createManipulatorContext(sourceUri) {
  let targetSize;
  const context = createSharedObject({
    resize(size) {
      targetSize = size;
      return context;
    },
    async renderAsync() {
      const size = { ...(await imageCodec.decode(sourceUri)), ...targetSize };
      const saveAsync = async (options) => ({
        ...size,
        uri: await imageCodec.encode({ ...size, ...options }),
      });
      return createSharedObject({ ...size, saveAsync });
    },
  });
  return context;
}

/** Receives what Expo's `fetch` would send. No test opens a socket. */
export const sendHttpRequest = createNativeFunction(async (_url, _requestInit, _body) => {
  throw new Error('The Internet connection appears to be offline.');
});

class NativeResponse extends globalThis.expo.SharedObject {
  async arrayBuffer() {
    return this.receivedBytes.buffer;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, requestInit, body) {
    const cancellation = new Promise((_resolve, reject) => (this.rejectRequest = reject));
    const { status, bytes } = await Promise.race([sendHttpRequest(url, requestInit, body), cancellation]);
    Object.defineProperties(this.response, { status: { value: status }, receivedBytes: { value: bytes } });
  }

  cancel() {
    this.rejectRequest(createCodedError('ERR_FETCH_REQUEST_CANCELED'));
  }
}

export const createPhotoAsset = createNativeFunction(async (_uri) => ({ id: 'asset-1' }));

class Asset {
  static create = createPhotoAsset;

  // jest-expo treats a function without prototype methods as a plain function and drops its static members.
  getUri() {}
}

export const expoModules = {
  ExponentImagePicker: {
    getCameraPermissionsAsync: createNativeFunction(async () => PERMISSIONS.undetermined),
    getMediaLibraryPermissionsAsync: createNativeFunction(async () => PERMISSIONS.undetermined),
    requestCameraPermissionsAsync: createNativeFunction(async () => PERMISSIONS.granted),
    requestMediaLibraryPermissionsAsync: createNativeFunction(async () => PERMISSIONS.granted),
    launchCameraAsync: createNativeFunction(createImagePickerResult),
    launchImageLibraryAsync: createNativeFunction(createImagePickerResult),
    ...(Platform.OS === 'android' && { getPendingResultAsync: createNativeFunction(async () => null) }),
  },
  ExpoDocumentPicker: {
    getDocumentAsync: createNativeFunction(async () => ({
      canceled: false,
      assets: [{ uri: createCacheFile('DocumentPicker', 'json'), name: 'backup.json', size: 3 }],
    })),
  },
  ExpoFetchModule: { NativeRequest, NativeResponse },
  ExpoImageManipulator: { manipulate: createManipulatorContext },
  ExpoMediaLibraryNext: {
    Asset,
    Album: class {},
    Query: class {},
    requestPermissionsAsync: createNativeFunction(async () => PERMISSIONS.granted),
  },
  ExpoNetwork: {
    getNetworkStateAsync: createNativeFunction(async () => ({
      type: 'WIFI',
      isConnected: true,
      isInternetReachable: true,
    })),
  },
  ExpoSharing: { shareAsync: createNativeFunction(async () => null) },
  ExpoSplashScreen: {
    preventAutoHideAsync: createNativeFunction(async () => true),
    hide: createNativeFunction(() => {}),
  },
  ExpoSystemUI: { setBackgroundColorAsync: createNativeFunction(async () => {}) },
};

/** The temporary directory on iOS and the external cache on Android. Both lie outside `Paths.cache`. */
export const viewShotDirectory = new Directory('file:///view-shot');

function createDialogModule(action) {
  return {
    open: createNativeFunction(async ({ value }) => ({ action, timestamp: value })),
    dismiss: createNativeFunction(async () => false),
  };
}

export const reactNativeModules = {
  RNCDatePicker: createDialogModule('dateSetAction'),
  RNCTimePicker: createDialogModule('timeSetAction'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNViewShot: {
    captureRef: createNativeFunction(async (_viewTag, { format }) => {
      const uri = createFile(viewShotDirectory, format);
      return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
    }),
    releaseCapture: createNativeFunction((location) => {
      new File(Platform.OS === 'ios' ? `file://${location}` : location).delete();
    }),
  },
};
