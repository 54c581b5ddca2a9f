export const reportsStrings = {};
