// Loaded before Jest replaces `Date`, or every zone reads as UTC.
import '@date-fns/tz';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
