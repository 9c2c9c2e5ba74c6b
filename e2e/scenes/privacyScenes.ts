import type { Page } from '@playwright/test';

import { type Scene, tapButton } from './scene';

const PIN = '2580';

const AT_ABUSE_HOTLINE = { path: '/resource/us-domestic-violence' };
const AT_PIN_SETTINGS = { path: '/pin' };

async function enterDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

export const PRIVACY_SCENES: Scene[] = [
  {
    name: 'privacy-leave-now',
    options: AT_ABUSE_HOTLINE,
    getExpectedText: (t) => t('privacy.leaveNow'),
  },
  {
    name: 'privacy-call-warning',
    options: AT_ABUSE_HOTLINE,
    interact: (page, t) =>
      page
        .getByRole('button', { name: t('resource.call'), exact: true })
        .click(),
    getExpectedText: (t) => t('links.history.contact'),
  },
  {
    name: 'privacy-website-warning',
    options: AT_ABUSE_HOTLINE,
    interact: (page, t) => tapButton(page, t('resource.website')),
    getExpectedText: (t) => t('links.history.website'),
  },
  {
    name: 'privacy-text-failed',
    options: { ...AT_ABUSE_HOTLINE, previewSettings: { canOpenLinks: false } },
    interact: async (page, t) => {
      await tapButton(page, t('resource.sendText'));
      await tapButton(page, t('links.actions.sms'));
    },
    getExpectedText: (t) => t('linkFailure.sms.title'),
  },
  {
    name: 'privacy-choose-pin',
    options: AT_PIN_SETTINGS,
    getExpectedText: (t) => t('lock.choosePin'),
  },
  {
    name: 'privacy-pin-mismatch',
    options: AT_PIN_SETTINGS,
    interact: (page) => enterDigits(page, `${PIN}0000`),
    getExpectedText: (t) => t('lock.mismatch'),
  },
  {
    name: 'privacy-lock',
    options: { pin: PIN },
    interact: (page) => enterDigits(page, '25'),
    getExpectedText: (t) => t('lock.enterPin'),
  },
  {
    name: 'privacy-lock-delay',
    options: { pin: PIN },
    interact: (page) => enterDigits(page, '1111'.repeat(5)),
    getExpectedText: (t) => t('lock.wait'),
  },
  {
    name: 'privacy-forgot-pin',
    options: { pin: PIN },
    interact: (page, t) => tapButton(page, t('lock.forgot')),
    getExpectedText: (t) => t('lock.forgotTitle'),
  },
  {
    name: 'privacy-lock-failed',
    options: { pin: 'unreadable' },
    getExpectedText: (t) => t('lock.failedTitle'),
  },
];
