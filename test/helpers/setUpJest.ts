import 'react-native-gesture-handler/jestSetup';

// Jest has no layout, so FlashList would render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 76 }),
}));

// Expo Router's test library installs Reanimated's incomplete mock. The real library supports Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
