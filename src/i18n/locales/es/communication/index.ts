export const communicationNamespaces = {};
