import Share from 'react-native-share';
import { shareFiles } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each(["Mom's photo!.jpg", '50% #1?.pdf', 'año~2026 (copia).xlsx'])('shares %s with a typed URL', async name => {
  await shareFiles([`/storage/emulated/0/${name}`]);
  const [{ url }] = Share.open.mock.lastCall;
  expect(decodeURIComponent(url)).toBe(`file:///storage/emulated/0/${name}`);
  // MimeTypeMap.getFileExtensionFromUrl accepts only these characters.
  expect(url).toMatch(/\/[\w.()%-]+$/);
});

test('shares several files in one request', async () => {
  await shareFiles(['/a.txt', '/b.txt']);
  expect(Share.open).toHaveBeenLastCalledWith({ urls: ['file:///a.txt', 'file:///b.txt'], failOnCancel: false });
});
