export const viewerNamespaces = {};
