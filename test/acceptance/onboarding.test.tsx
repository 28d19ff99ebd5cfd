import { act, screen } from '@testing-library/react-native';
import {
  createTestPhone,
  goToPhotoAccessStep,
  launchApp,
  pressButton,
  renderApp,
} from './render-app';

async function requestPhotoAccess(answer) {
  const phone = await createTestPhone({
    isDriveAttached: false,
    permissions: { photos: 'undetermined' },
    prompts: { permission: answer },
  });
  await launchApp(phone);
  await goToPhotoAccessStep();
  await pressButton('Allow Photo Access');
  return phone;
}

describe('onboarding', () => {
  it.each([
    ['accept', /all set/, 'Get Started'],
    ['limit', /Only some photos/, 'Continue with Selected Photos'],
    ['decline', /Photo access is off/, 'Continue Without Access'],
  ])(
    'leads to the Dashboard when the answer to the photo prompt is %s',
    async (answer, title, buttonLabel) => {
      await requestPhotoAccess(answer);
      expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
      await pressButton(buttonLabel);
      expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
    },
  );

  it('notices access that was granted in Settings', async () => {
    const { controls } = await requestPhotoAccess('decline');
    await pressButton('Open Settings');
    await act(async () => {
      controls.lifecycle.setState('background');
      controls.permissions.setStatus('photos', 'granted');
      controls.lifecycle.setState('active');
    });
    expect(await screen.findByRole('heading', { name: /all set/ })).toBeOnTheScreen();
  });

  it('is not shown on the next launch', async () => {
    const phone = await renderApp({ isDriveAttached: false });
    await screen.unmountAsync();
    await launchApp(phone);
    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});

describe('starting the app', () => {
  it('offers another attempt when its storage cannot be read', async () => {
    const phone = await createTestPhone({ isDriveAttached: false });
    const getItem = jest
      .spyOn(phone.services.storage, 'getItem')
      .mockRejectedValue(new Error('storage is locked'));
    await launchApp(phone);
    expect(await screen.findByText('Portside couldn’t start')).toBeOnTheScreen();
    getItem.mockRestore();
    await pressButton('Try Again');
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});
