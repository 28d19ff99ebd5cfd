import { fireEvent, render, screen } from '@testing-library/react-native';
import { logError } from './log-error';
import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => 'Video');
jest.mock('./log-error');

const uri = 'file:///My%20Drive/IMG_0001.MOV';

test('the player shows the file with its own controls', () => {
  render(<VideoPlayer uri={uri} isPaused onError={jest.fn()} style={null} />);
  expect(screen.root.props).toMatchObject({ source: { uri }, paused: true, controls: true });
});

test('a playback error is logged and reported', () => {
  const onError = jest.fn();
  const error = { code: -11829, domain: 'AVFoundationErrorDomain' };
  render(<VideoPlayer uri={uri} isPaused={false} onError={onError} style={null} />);
  fireEvent(screen.root, 'error', { error });
  expect(logError).toHaveBeenCalledWith(error);
  expect(onError).toHaveBeenCalledWith();
});
