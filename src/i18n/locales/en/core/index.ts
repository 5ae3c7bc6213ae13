import { common } from './common';
import { permissions } from './permissions';

export const coreNamespaces = { common, permissions };
