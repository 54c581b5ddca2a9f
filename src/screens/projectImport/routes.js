export const projectImportRoutes = {};
