import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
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
