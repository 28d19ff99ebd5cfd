import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { useIsMotionReduced } from '../motion';
import { Sheet } from '../Sheet';
import { OverlayHost } from './OverlayHost';

function Page({ hasSheet = false, hasDialog = false, title = 'Copying', onClose = () => {} }) {
  return (
    <OverlayHost>
      <Button label="Start" onPress={() => {}} />
      <Sheet isVisible={hasSheet} title={title} onClose={onClose}>
        <Dialog isVisible={hasDialog} title="Stop?" onClose={onClose} />
      </Sheet>
    </OverlayHost>
  );
}

function getButtonLabels() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

describe.each([true, false])('with Reduce Motion %s', (isMotionReduced) => {
  beforeEach(() => {
    jest.useFakeTimers();
    useIsMotionReduced.setState(isMotionReduced);
  });

  it('exposes only the top layer to VoiceOver', () => {
    render(<Page hasSheet />);
    expect(getButtonLabels()).toEqual(['Close']);
    screen.rerender(<Page hasSheet hasDialog />);
    expect(getButtonLabels()).toEqual(['Done']);
  });

  it('removes a dialog together with the sheet that declares it', () => {
    render(<Page hasSheet hasDialog />);
    screen.rerender(<Page hasDialog />);
    expect(getButtonLabels()).toEqual(['Start']);
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText(/Copying|Stop/, { includeHiddenElements: true })).toBeNull();
  });

  it('keeps a sheet that reopens while it is leaving', () => {
    render(<Page hasSheet />);
    screen.rerender(<Page />);
    screen.rerender(<Page hasSheet title="Paused" />);
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('closes on the escape gesture', () => {
    const onClose = jest.fn();
    render(<Page hasSheet onClose={onClose} />);
    fireEvent(screen.getByText('Copying'), 'accessibilityEscape');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
