// The `portside-native` package for this directory's tests.

function createEventEmitter() {
  const listeners = new Set();
  const addListener = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  addListener.emit = (event) => [...listeners].forEach((listener) => listener(event));
  return addListener;
}

/** Every other property is a mock function. */
function createModule(eventEmitters = {}) {
  return new Proxy(eventEmitters, { get: (target, name) => (target[name] ??= jest.fn()) });
}

module.exports = {
  NativeBackground: createModule({ onExpire: createEventEmitter() }),
  NativeDrive: createModule(),
  NativeMedia: createModule(),
  NativeNetwork: createModule(),
  NativePhotos: createModule({ onLibraryChange: createEventEmitter() }),
  NativeStreams: createModule({ onProgress: createEventEmitter() }),
  /** A rejection as React Native builds it from `reject(code, message, nil)`. */
  createNativeError: (code) =>
    Object.assign(new Error(`native ${code}`), { code, domain: 'RCTErrorDomain', userInfo: null }),
};
