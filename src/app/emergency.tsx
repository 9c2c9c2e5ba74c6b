export { EmergencyScreen as default } from '@/features/emergency/screens/EmergencyScreen';
