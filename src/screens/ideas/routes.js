export const ideasRoutes = [];
