export const contractStrings = {};
