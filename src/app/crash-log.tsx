export { CrashLogScreen as default } from '@/features/settings/screens/CrashLogScreen';
