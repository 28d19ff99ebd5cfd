import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { createAppLifecycle } from './lifecycle';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const lifecycle = createAppLifecycle();

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('app state %s is %s', (appState, expected) => {
  AppState.currentState = appState;
  expect(lifecycle.getState()).toBe(expected);
});

test('a listener receives changes, and unsubscribing removes it', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });
  const unsubscribe = lifecycle.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1]('background');
  unsubscribe();
  expect(listener).toHaveBeenCalledWith('background');
  expect(remove).toHaveBeenCalled();
});

test('the screen stays awake until it is released', () => {
  lifecycle.setScreenAwake(true);
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  lifecycle.setScreenAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
