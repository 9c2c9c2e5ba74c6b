export { GuideScreen as default } from '@/features/guides/screens/GuideScreen';
