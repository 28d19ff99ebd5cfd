import type { BackgroundActivity, BackgroundActivityOptions } from '@portside/core';
import { NativeBackground } from 'portside-native';

let lastActivityId = 0;

export function beginBackgroundActivity(options: BackgroundActivityOptions): BackgroundActivity {
  const activityId = ++lastActivityId;
  const subscription = NativeBackground.onExpire((event) => {
    if (event.activityId !== activityId) return;
    subscription.remove();
    options.onExpire();
  });
  NativeBackground.beginActivity(activityId, options.isUserInitiated);

  // The native side ignores calls for an activity that has ended.
  return {
    reportProgress: (fraction) => NativeBackground.reportProgress(activityId, fraction),
    end(isSuccess) {
      subscription.remove();
      NativeBackground.endActivity(activityId, isSuccess);
    },
  };
}
