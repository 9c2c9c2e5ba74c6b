/** Service types and topics about abuse, assault or trafficking. A service type's id is also a topic's. */
const SENSITIVE_SUBJECT_IDS = new Set([
  'child_abuse',
  'child_abuse_support',
  'domestic_violence',
  'forced_marriage',
  'sexual_assault',
  'trafficking',
  'victim_support',
]);

/** A resource, a guide or a filter. */
interface Subjects {
  serviceTypeIds?: readonly string[];
  topicIds?: readonly string[];
}

/** Returns true if being seen with one of `subjects` could put the user in danger. */
export function hasSensitiveSubject({
  serviceTypeIds = [],
  topicIds = [],
}: Subjects): boolean {
  return [...serviceTypeIds, ...topicIds].some((id) =>
    SENSITIVE_SUBJECT_IDS.has(id),
  );
}
