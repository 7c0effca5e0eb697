import { OnboardingScreen } from './OnboardingScreen';

export const onboardingRoutes = [{ name: 'Onboarding', getComponent: () => OnboardingScreen }];
