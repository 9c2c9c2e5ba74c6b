import type { Resource } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n/i18n';

import { encodeUrlText } from './urlText';

export const REPORT_REASONS = [
  'closed',
  'wrong_phone',
  'wrong_address',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

interface Report {
  editorEmail: string;
  resource: Resource;
  reason: ReportReason;
  catalogVersion: number;
}

/** Returns a `mailto:` URL. Its text is always English, so it does not reveal the user's language. */
export function createReportUrl({
  editorEmail,
  resource,
  reason,
  catalogVersion,
}: Report): string {
  const recipient = editorEmail.split('@').map(encodeUrlText).join('@');
  const subject = `Candil report: ${resource.id}`;
  const body = [
    `Resource: ${resource.name.en}`,
    `Id: ${resource.id}`,
    `Reason: ${getTranslator('en')(`report.reasons.${reason}`)}`,
    `Catalog version: ${catalogVersion}`,
  ].join('\r\n');

  return `mailto:${recipient}?subject=${encodeUrlText(subject)}&body=${encodeUrlText(body)}`;
}
