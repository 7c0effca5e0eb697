export const connectRoutes = [];
