// The app's languages: one line for each directory.
export { ar } from './ar';
export { en } from './en';
export { es } from './es';
export { fr } from './fr';
export { ht } from './ht';
export { prs } from './prs';
export { pt } from './pt';
