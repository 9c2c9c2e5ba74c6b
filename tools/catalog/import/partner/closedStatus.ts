import { splitWords } from '../../rows/nameWords';
import { createWordPattern } from '../siteNames';

const CLOSED_STATUS_PATTERN = createWordPattern(
  'closed|cerrad[oa]|inactive|deactivated|defunct|discontinued|ended|expired|terminated|cancell?ed',
  'suspended|paused|on hold|hiatus|no longer|not (?:yet )?(?:active|open|operating|published)',
  'archived|deleted|removed?|draft|unpublished|(?:coming|opening) soon',
);

/** Returns true if a partner's `status` says that nobody can use the service today. */
export function isClosedStatus(status: string): boolean {
  return CLOSED_STATUS_PATTERN.test(splitWords(status).join(' '));
}
