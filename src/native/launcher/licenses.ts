import { readFileAssets } from '@dr.pogodin/react-native-fs';
import type { LauncherServices, LicenseNotices } from '../../services/launcher';

export const licenses: LauncherServices['licenses'] = {
  readLicenses: async () => JSON.parse(await readFileAssets('licenses.json', 'utf8')) as LicenseNotices,
};
