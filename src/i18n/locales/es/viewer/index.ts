import { viewer } from './viewer';

export const viewerNamespaces = { viewer };
