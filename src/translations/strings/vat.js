export const vatStrings = {};
