import { beginBackgroundActivity } from './background-activity';
import { NativeBackground } from './native-mock';

jest.mock('portside-native', () => require('./native-mock'));

function beginActivity() {
  const onExpire = jest.fn();
  const activity = beginBackgroundActivity({ isUserInitiated: true, onExpire });
  return { activity, onExpire, activityId: NativeBackground.beginActivity.mock.lastCall[0] };
}

test('forwards the start, the progress and the end', () => {
  const { activity, activityId } = beginActivity();
  activity.reportProgress(0.5);
  activity.end(true);
  expect(NativeBackground.beginActivity).toHaveBeenCalledWith(activityId, true);
  expect(NativeBackground.reportProgress).toHaveBeenCalledWith(activityId, 0.5);
  expect(NativeBackground.endActivity).toHaveBeenCalledWith(activityId, true);
});

test('an expiry reaches its own activity, once', () => {
  const [first, second] = [beginActivity(), beginActivity()];
  NativeBackground.onExpire.emit({ activityId: first.activityId });
  NativeBackground.onExpire.emit({ activityId: first.activityId });
  expect(first.onExpire).toHaveBeenCalledTimes(1);
  expect(second.onExpire).not.toHaveBeenCalled();
});

test('an activity that has ended does not expire', () => {
  const { activity, activityId, onExpire } = beginActivity();
  activity.end(false);
  NativeBackground.onExpire.emit({ activityId });
  expect(onExpire).not.toHaveBeenCalled();
});
