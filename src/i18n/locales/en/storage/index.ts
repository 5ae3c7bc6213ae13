import { camera } from './camera';
import { cleaner } from './cleaner';
import { files } from './files';

export const storageNamespaces = { camera, cleaner, files };
