// Loaded before Jest replaces `Date`, or every zone reads as UTC.
import '@date-fns/tz';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList draws only what it has measured, and nothing has a size here.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

// jest-expo has no stand-in for its native half, which it needs as soon as it is imported.
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: () => null }));
