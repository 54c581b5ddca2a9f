export const vatRoutes = {};
