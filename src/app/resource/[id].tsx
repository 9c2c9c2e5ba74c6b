export { ResourceScreen as default } from '@/features/resource/screens/ResourceScreen';
