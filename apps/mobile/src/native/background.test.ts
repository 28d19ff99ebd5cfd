import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundExecution } from './background';
import { logError } from './log-error';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  scheduleTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('./portside', () => ({ beginBackgroundActivity: jest.fn() }));
jest.mock('./log-error');

const RESUME_TASK_ID = 'com.transistorsoft.portside.resume';
const REFRESH_TASK_ID = 'react-native-background-fetch';

function registerHandler(handler, state = 'active') {
  const background = createBackgroundExecution({ getState: () => state });
  const unsubscribe = background.setWakeHandler(handler);
  const [, launchTask, expireTask] = BackgroundFetch.configure.mock.lastCall;
  return { background, unsubscribe, launchTask, expireTask };
}

function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

beforeEach(() => {
  jest.resetAllMocks();
  BackgroundFetch.configure.mockResolvedValue(2);
});

test('a launch lasts until its time is up and the handler has resolved', async () => {
  const { launchTask, expireTask } = registerHandler(waitForAbort);
  const task = launchTask(REFRESH_TASK_ID);
  expireTask(REFRESH_TASK_ID);
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await task;
  expect(BackgroundFetch.finish.mock.calls).toEqual([[REFRESH_TASK_ID]]);
});

test('a handler that rejects is logged, and its launch still finishes', async () => {
  const error = new Error('resume failed');
  await registerHandler(() => Promise.reject(error)).launchTask(RESUME_TASK_ID);
  expect(logError).toHaveBeenCalledWith(error);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith(RESUME_TASK_ID);
});

test('a launch after unsubscribing finishes without the handler', async () => {
  const handler = jest.fn();
  const { unsubscribe, launchTask } = registerHandler(handler);
  unsubscribe();
  await launchTask(REFRESH_TASK_ID);
  expect(handler).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith(REFRESH_TASK_ID);
});

test('the timeout of a task that never started finishes it', () => {
  registerHandler(waitForAbort).expireTask(RESUME_TASK_ID);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith(RESUME_TASK_ID);
});

test('scheduleWake asks for one processing task', async () => {
  await registerHandler(waitForAbort).background.scheduleWake();
  expect(BackgroundFetch.scheduleTask.mock.calls).toEqual([
    [{ taskId: RESUME_TASK_ID, delay: 0, periodic: false }],
  ]);
});

test('a wake requested during the processing task is scheduled after it finishes', async () => {
  const { background, launchTask, expireTask } = registerHandler(waitForAbort);
  const task = launchTask(RESUME_TASK_ID);
  await background.scheduleWake();
  expect(BackgroundFetch.scheduleTask).not.toHaveBeenCalled();
  expireTask(RESUME_TASK_ID);
  await task;
  expect(BackgroundFetch.scheduleTask).toHaveBeenCalledTimes(1);
});

test('a cold launch in the background releases the held processing task', () => {
  registerHandler(waitForAbort, 'background');
  expect(BackgroundFetch.scheduleTask).toHaveBeenCalledTimes(1);
});

test('a refused request rejects', async () => {
  BackgroundFetch.scheduleTask.mockRejectedValue(new Error('BGTaskSchedulerErrorDomain error 1.'));
  await expect(registerHandler(waitForAbort).background.scheduleWake()).rejects.toMatchObject({
    name: 'PortsideError',
  });
});

test('disabled Background App Refresh is logged', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));
  const loggedError = new Promise((resolve) => logError.mockImplementation(resolve));
  registerHandler(waitForAbort);
  expect((await loggedError).message).toBe('BackgroundFetch.configure failed: 1');
});
