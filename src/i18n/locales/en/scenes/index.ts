export const sceneNamespaces = {};
