import { backgrounds } from './backgrounds';

export const sceneNamespaces = { backgrounds };
