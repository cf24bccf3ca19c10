import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';

/** Jest has no layout engine, so every view measures as the score area of a phone in landscape. */
MockNativeMethods.measure = (onMeasured) => onMeasured(0, 0, 844, 222, 0, 0);
