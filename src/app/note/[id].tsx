export { NoteScreen as default } from '@/features/saved/screens/NoteScreen';
