import { CLINIC_NOTE, SAVED_CLINIC } from './factories/savedItems';
import { enterPin, PIN } from './privacyActions';
import { renderApp } from './renderApp';
import { getHeading } from './screenQueries';

export const USER_DATA = {
  pin: PIN,
  savedItems: [SAVED_CLINIC],
  notes: [CLINIC_NOTE],
};
export const PRIVATE_TEXT_PATTERN = /clinic|Tuesday|Chicago/i;

export function renderLockedApp(path) {
  return renderApp({ path, ...USER_DATA });
}

export async function renderUnlockedApp(path) {
  const adapters = await renderLockedApp(path);
  await enterPin(PIN);
  return adapters;
}

export function getLockHeading() {
  return getHeading('Enter your PIN');
}
