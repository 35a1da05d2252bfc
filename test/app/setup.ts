import 'react-native-gesture-handler/jestSetup';

import { scheduler } from './fake-background-tasks';
import { cookieJar } from './fake-cookies';
import { disk } from './fake-file-system';
import { keychain } from './fake-keychain';
import { photoLibrary } from './fake-media-library';
import { tray } from './fake-notifications';
import { phoneStorage } from './fake-storage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./fake-storage').asyncStorage,
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
// The router's testing library forces Reanimated's stub, on which swipeable rows hang.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual('./fake-bottom-sheet'),
}));
// The app loads its fonts before any screen. Otherwise each icon loads its own, and redraws outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system').fileSystem);
jest.mock('expo-document-picker', () => jest.requireActual('./fake-file-system').documentPicker);
jest.mock('expo-sharing', () => jest.requireActual('./fake-file-system').sharing);
jest.mock('expo-media-library', () => jest.requireActual('./fake-media-library').mediaLibrary);
jest.mock('react-native-webview', () => jest.requireActual('./fake-web-view'));
jest.mock(
  '@preeternal/react-native-cookie-manager',
  () => jest.requireActual('./fake-cookies').cookieManager,
);
jest.mock('expo-secure-store', () => jest.requireActual('./fake-keychain').secureStore);
jest.mock('expo-notifications', () => jest.requireActual('./fake-notifications').expoNotifications);
jest.mock('expo-task-manager', () => jest.requireActual('./fake-background-tasks').taskManager);
jest.mock('expo-background-task', () => jest.requireActual('./fake-background-tasks').backgroundTask);

beforeEach(() =>
  [phoneStorage, disk, photoLibrary, keychain, tray, scheduler, cookieJar].forEach((fake) => fake.reset()),
);
