export { GuidesScreen as default } from '@/features/guides/screens/GuidesScreen';
