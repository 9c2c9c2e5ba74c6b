import type { ExternalApps } from '@/adapters/externalApps';

import { readPreviewSettings } from '../previewSettings';

const NOTICE_DURATION_MS = 4000;

/** Shows what a phone would open, and never leaves the page. */
export const externalApps: ExternalApps = {
  openUrl: async (url) =>
    showNotice(url.startsWith('tel:') ? 'dial' : 'open', url),
  composeSms: async (number, message) =>
    showNotice('text', `${number}\n${message}`),
  openSystemSettings: async () => showNotice('open', 'System settings'),
  shareText: async (text) => showNotice('share', text),
};

function showNotice(
  action: 'dial' | 'open' | 'share' | 'text',
  content: string,
): void {
  if (!readPreviewSettings().canOpenLinks) {
    throw new Error('The preview setting canOpenLinks is false');
  }

  const notice = document.createElement('output');
  notice.className = 'notice';
  notice.ariaLabel = 'Preview notice';
  notice.textContent = `The phone would ${action}\n${content}`;

  document.querySelector('.notice')?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
