export const scheduleNamespaces = {};
