export { LanguagePickerScreen as default } from '@/features/onboarding/screens/LanguagePickerScreen';
