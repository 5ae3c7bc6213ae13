import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

/** Android derives no MIME type from a URL with one of the characters that `encodeURIComponent` leaves unescaped. */
function toFileUrl(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `file://${encodedPath.replace(/[!'*~]/g, character => `%${character.charCodeAt(0).toString(16)}`)}`;
}

export function copyText(text: string): void {
  Clipboard.setString(text);
}

export async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export async function shareFiles(paths: string[]): Promise<void> {
  const urls = paths.map(toFileUrl);
  // `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
  await Share.open({ ...(urls.length === 1 ? { url: urls[0] } : { urls }), failOnCancel: false });
}
