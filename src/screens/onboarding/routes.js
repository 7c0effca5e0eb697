export const onboardingRoutes = [];
