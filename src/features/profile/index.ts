export { OnboardingScreen } from './OnboardingScreen';
export { ProfileScreen } from './ProfileScreen';
