export { NearbyScreen as default } from '@/features/nearby/screens/NearbyScreen';
