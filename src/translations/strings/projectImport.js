export const projectImportStrings = {};
