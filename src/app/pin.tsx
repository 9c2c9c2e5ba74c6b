export { PinSettingsScreen as default } from '@/features/privacy/screens/PinSettingsScreen';
