import type { Haptics } from '@portside/core';
import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function createHaptics(): Haptics {
  return { trigger: (kind) => trigger(FEEDBACK_TYPES[kind]) };
}
