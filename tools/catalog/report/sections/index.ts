import type { SectionFactory } from '../types';
import { createChangesSection } from './changes';
import { createConfidentialSection } from './confidential';
import { createCoverageSection } from './coverage';
import { createFederalListsSection } from './federalLists';
import { createFilesSection } from './files';
import { createHoursSection } from './hours';
import { createOverdueSection } from './overdue';
import { createWarningsSection } from './warnings';

/**
 * The report's sections, in order. Text from `data.feed` is public. Any other text
 * may hold a confidential address: see UnpublishedName and ProblemTable.
 */
export const SECTION_FACTORIES: SectionFactory[] = [
  createWarningsSection,
  createChangesSection,
  createConfidentialSection,
  createCoverageSection,
  createOverdueSection,
  createHoursSection,
  createFederalListsSection,
  createFilesSection,
];
