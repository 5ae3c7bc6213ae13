export const widgetNamespaces = {};
