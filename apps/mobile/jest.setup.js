// The real provider renders nothing until the native side has measured the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no row until it has measured itself.
require('@shopify/flash-list/jestSetup');

// With Reduce Motion on, no test has to wait for an animation.
require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
