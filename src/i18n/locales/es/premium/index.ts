export const premiumNamespaces = {};
