export { OtherLanguageScreen as default } from '@/features/onboarding/screens/OtherLanguageScreen';
