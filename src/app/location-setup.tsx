export { LocationSetupScreen as default } from '@/features/onboarding/screens/LocationSetupScreen';
