export const toolNamespaces = {};
