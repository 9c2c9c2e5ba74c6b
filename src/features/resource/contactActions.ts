import type { Link } from '@/components/links/links';
import {
  getCallLink,
  getSmsLink,
  getWebsiteLink,
  hasDestination,
} from '@/components/resource/resourceLinks';
import type { Resource } from '@/lib/catalog/types';

const MAIN_BUTTON_COUNT = 2;

interface ContactAction {
  /** Also the key of its label under `resource`. */
  name: 'call' | 'sendText' | 'website';
  link: Link;
}

interface ContactActions {
  buttons: ContactAction[];
  tiles: ContactAction[];
}

/** Gives the main buttons to the most useful actions of `resource`. Directions takes one if it applies. */
export function groupContactActions(resource: Resource): ContactActions {
  const candidates = [
    { name: 'call', link: getCallLink(resource) },
    { name: 'sendText', link: getSmsLink(resource) },
    { name: 'website', link: getWebsiteLink(resource) },
  ] as const;
  const actions = candidates.flatMap(({ name, link }) =>
    link ? [{ name, link }] : [],
  );
  const buttonCount = MAIN_BUTTON_COUNT - (hasDestination(resource) ? 1 : 0);
  return {
    buttons: actions.slice(0, buttonCount),
    tiles: actions.slice(buttonCount),
  };
}
