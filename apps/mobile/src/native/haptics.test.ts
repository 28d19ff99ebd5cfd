import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('%s plays %s', (kind, feedbackType) => {
  createHaptics().trigger(kind);
  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
