import Share from 'react-native-share';
import { createSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const fileUris = ['file:///My%20Drive/IMG_0001.HEIC', 'file:///My%20Drive/IMG_0001.MOV'];

beforeEach(() => jest.resetAllMocks());

test('a dismissed share sheet is not a failure', async () => {
  Share.open.mockResolvedValue({ dismissedAction: true, success: false, message: '' });
  await createSharing().shareFiles(fileUris);
  expect(Share.open).toHaveBeenCalledWith({ urls: fileUris, failOnCancel: false });
});

test('an empty list resolves without a share sheet', async () => {
  await createSharing().shareFiles([]);
  expect(Share.open).not.toHaveBeenCalled();
});

test('a failed activity rejects', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));
  await expect(createSharing().shareFiles(fileUris)).rejects.toMatchObject({ code: 'unknown' });
});
