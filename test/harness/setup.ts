jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// A phone has no native Buffer. With one present, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a
// complete one. This flag is how it recognises a Buffer that is not native.
globalThis.Buffer.TYPED_ARRAY_SUPPORT = true;
