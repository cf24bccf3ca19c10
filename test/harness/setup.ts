jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// A phone has no native Buffer. With one present, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a
// complete one. This flag is how it recognises a Buffer that is not native. It goes on a subclass, because
// Node's own Buffer is shared with the other test files of the worker.
globalThis.Buffer = class extends globalThis.Buffer {
  static TYPED_ARRAY_SUPPORT = true;
};
