import { hasSensitiveSubject } from './sensitiveSubjects';

it.each([
  { serviceTypeIds: ['immigration_lawyer', 'domestic_violence'] },
  { serviceTypeIds: ['victim_support'] },
  { serviceTypeIds: ['child_abuse_support'] },
  { serviceTypeIds: ['crisis_hotline'], topicIds: ['trafficking'] },
  { topicIds: ['sexual_assault'] },
  { topicIds: ['child_abuse'] },
  { topicIds: ['forced_marriage'] },
])('accepts %j', (subjects) => {
  expect(hasSensitiveSubject(subjects)).toBe(true);
});

it.each([
  {},
  { serviceTypeIds: ['crisis_hotline', 'emergency_shelter'] },
  { topicIds: ['immigration_lawyer', 'victim_visa'] },
])('rejects %j', (subjects) => {
  expect(hasSensitiveSubject(subjects)).toBe(false);
});
