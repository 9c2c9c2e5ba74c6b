import type { ConceptRule } from './concepts';

/** Situations that people describe in too many ways to list as keywords. The first rule that matches applies. */
export const NEED_RULES: readonly ConceptRule[] = [
  {
    topicId: 'family_plan',
    conceptIds: ['contingency', 'deportation', 'child'],
  },
  { topicId: 'family_plan', conceptIds: ['contingency', 'arrest', 'child'] },
  { topicId: 'address_change', conceptIds: ['relocation', 'authority'] },
  { topicId: 'address_change', conceptIds: ['relocation', 'officer'] },
  { topicId: 'scams', conceptIds: ['adviser', 'deceit'] },
  {
    topicId: 'scams',
    conceptIds: ['payment', 'deceit'],
    unless: ['employer', 'landlord', 'workplace'],
  },
  { topicId: 'workers_rights', conceptIds: ['employer', 'grievance'] },
  { topicId: 'workers_rights', conceptIds: ['employer', 'mistreatment'] },
  { topicId: 'tenant_problem', conceptIds: ['landlord', 'grievance'] },
  { topicId: 'tenant_problem', conceptIds: ['landlord', 'authority'] },
  { topicId: 'detained_relative', conceptIds: ['officer', 'confinement'] },
  {
    topicId: 'immigration_lawyer',
    conceptIds: ['officer', 'confiscation', 'passport'],
  },
  { topicId: 'detained_relative', conceptIds: ['officer', 'arrest'] },
  { topicId: 'immigration_enforcement', conceptIds: ['officer', 'door'] },
  { topicId: 'officer_stop', conceptIds: ['officer', 'stop'] },
  { topicId: 'officer_stop', conceptIds: ['police', 'stop'] },
  { topicId: 'officer_stop', conceptIds: ['officer', 'workplace'] },
  { topicId: 'workers_rights', conceptIds: ['workplace', 'grievance'] },
  { topicId: 'asylum_assistance', conceptIds: ['homeland', 'fear'] },
  { topicId: 'asylum_assistance', conceptIds: ['homeland', 'violence'] },
  {
    topicId: 'school_enrollment',
    conceptIds: ['school', 'enrollment', 'child'],
  },
];
