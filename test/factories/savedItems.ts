import { CLINIC } from './sampleCatalog';

export const SAVED_CLINIC = { resource: CLINIC, label: 'Family clinic' };
export const CLINIC_NOTE = { resource: CLINIC, text: 'Tuesday at 10' };
