export { RightsCardScreen as default } from '@/features/guides/screens/RightsCardScreen';
