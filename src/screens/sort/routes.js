export const sortRoutes = [];
