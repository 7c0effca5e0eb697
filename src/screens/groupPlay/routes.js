export const groupPlayRoutes = [];
