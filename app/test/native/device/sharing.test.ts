import { shareFile } from '../../../device/sharing.device';
import { createCodedError, expoModules } from '../support/nativeModules';

const { shareAsync } = expoModules.ExpoSharing;

test('passes the file and its type to the share sheet', async () => {
  await shareFile('file:///backup.json', 'application/json');
  expect(shareAsync).toHaveBeenCalledWith('file:///backup.json', { mimeType: 'application/json' });
});

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValue(createCodedError('ERR_SHARING_IN_PROGRESS'));
  await expect(shareFile('file:///card.png', 'image/png')).rejects.toThrow('ERR_SHARING_IN_PROGRESS');
});
