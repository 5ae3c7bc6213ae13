export const math = {};
