/** Stands in for the native half of each module. All of our own code, and the server, are real. */
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  // The sheet library listens to shared values.
  const useSharedValue = (value) =>
    require('react').useState(() => ({
      value,
      get: () => value,
      set() {},
      addListener() {},
      removeListener() {},
    }))[0];
  return { ...mock, useSharedValue, useReducedMotion: () => true };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 120 }),
  };
});

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Circle: 'Circle' };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const mockGranted = async () => ({ granted: true, status: 'granted', canAskAgain: true });

jest.mock('expo-location', () => {
  // Gwangjin-gu, where the demo has games.
  const position = async () => ({
    coords: { latitude: 37.5385, longitude: 127.0823 },
    timestamp: Date.now(),
  });
  return {
    Accuracy: {},
    PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: mockGranted,
    requestForegroundPermissionsAsync: mockGranted,
    getLastKnownPositionAsync: position,
    getCurrentPositionAsync: position,
  };
});

jest.mock('expo-notifications', () => {
  const done = async () => {};
  const subscribe = () => ({ remove() {} });
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: mockGranted,
    requestPermissionsAsync: mockGranted,
    setNotificationChannelAsync: done,
    scheduleNotificationAsync: jest.fn(done),
    cancelAllScheduledNotificationsAsync: done,
    dismissAllNotificationsAsync: done,
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: subscribe,
    addNotificationReceivedListener: subscribe,
  };
});

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(mockGranted),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('@bugsnag/expo', () => ({
  start: jest.fn(),
  isStarted: jest.fn(() => false),
  setUser: jest.fn(),
  notify: jest.fn(),
}));
// Android without a map key shows this in a web view, which Metro would have to serve.
jest.mock('@/components/map/LeafletMap', () => ({ __esModule: true, default: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {},
}));
