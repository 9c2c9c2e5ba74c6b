import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/components/links/LinkProvider';
import { LINK_ICONS } from '@/components/links/links';
import type { IconButtonProps } from '@/components/ui/IconButton';
import type { Resource } from '@/lib/catalog/types';

import { getCallLink, getSmsLink, getWebsiteLink } from './resourceLinks';

/** In order of preference. */
const CONTACT_ACTIONS = [
  { getLink: getCallLink, labelKey: 'resource.callName' },
  { getLink: getSmsLink, labelKey: 'resource.textName' },
  { getLink: getWebsiteLink, labelKey: 'resource.websiteName' },
] as const;

/** Returns a row's one button, or none if `resource` has no number or website. */
export function useContactButtons(
  resource: Resource,
  name: string,
): IconButtonProps[] {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  for (const { getLink, labelKey } of CONTACT_ACTIONS) {
    const link = getLink(resource);
    if (link !== null) {
      return [
        {
          icon: LINK_ICONS[link.kind],
          accessibilityLabel: t(labelKey, { name }),
          acceptsEveryTap: link.isUrgent,
          onPress: () => void openLink(link),
        },
      ];
    }
  }
  return [];
}
