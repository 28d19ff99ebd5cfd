import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { ProgressBar } from './ProgressBar';
import { Slider } from './Slider';
import { Text } from './Text';

it('says why a button is disabled, and ignores a press on it', () => {
  const onPress = jest.fn();
  render(<Button label="Offload Now" disabledReason="Connect a drive" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { disabled: true }));
  expect(screen.getByText('Connect a drive')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

it('lets VoiceOver adjust a slider within its range', () => {
  const onValueChange = jest.fn();
  render(
    <Slider
      label="Space"
      value={20}
      min={1}
      max={20}
      formatValue={String}
      onValueChange={onValueChange}
    />,
  );
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByLabelText('Space'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  expect(onValueChange.mock.calls).toEqual([[20], [19]]);
});

it('shows no progress for 0 of 0 bytes', () => {
  render(<ProgressBar label="Copying" fraction={NaN} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

it('offers a way back from a screen that fails to render', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Dashboard</Text>;
  }
  render(
    <ErrorBoundary onError={() => {}}>
      <Content />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Dashboard' }));
  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
  consoleError.mockRestore();
});
