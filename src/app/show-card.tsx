export { ShowCardScreen as default } from '@/features/resource/screens/ShowCardScreen';
