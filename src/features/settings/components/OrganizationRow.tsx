import type { ReactElement } from 'react';

import type { Organization } from '@/adapters/appConfig';
import { useOpenLink } from '@/components/links/LinkProvider';
import { createWebsiteLink } from '@/components/links/links';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { isolateUserText } from '@/lib/i18n/bidi';

interface OrganizationRowProps {
  caption: string;
  organization: Organization;
}

export function OrganizationRow({
  caption,
  organization: { name, website },
}: OrganizationRowProps): ReactElement {
  const language = useLanguage();
  const openLink = useOpenLink();

  return (
    <Row
      icon="domain"
      caption={caption}
      label={isolateUserText(name, language)}
      hasChevron={website !== null}
      onPress={website ? () => openLink(createWebsiteLink(website)) : undefined}
    />
  );
}
