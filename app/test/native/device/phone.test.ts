import { Linking, processColor } from 'react-native';

import { createPhoneDevice } from '../../../device/phone.device';
import { expoModules, sendHttpRequest } from '../support/nativeModules';

test.each([undefined, ''])('has no subject extractor when the server URL is %p', (serverUrl) => {
  expect(createPhoneDevice(serverUrl).subjectExtractor).toBeNull();
});

test('extracts subjects through the given server', async () => {
  sendHttpRequest.mockResolvedValue({ status: 200, bytes: new Uint8Array() });
  const { subjectExtractor } = createPhoneDevice('https://extract.test');
  await subjectExtractor.extractSubject(new Uint8Array(), new AbortController().signal);
  const [url] = sendHttpRequest.mock.lastCall;
  expect(url).toBe('https://extract.test/extract-subject');
});

test("opens the app's page in system settings", async () => {
  await createPhoneDevice(undefined).openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('sets the background color of the root view', async () => {
  await createPhoneDevice(undefined).setRootBackgroundColor('#060607');
  expect(expoModules.ExpoSystemUI.setBackgroundColorAsync).toHaveBeenCalledWith(processColor('#060607'));
});
