import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LanguageScope } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { isLocalResource } from '@/lib/catalog/resourceScope';
import type { Resource } from '@/lib/catalog/types';
import { formatAddress } from '@/lib/format/address';
import { joinParts } from '@/lib/format/list';
import { formatPhone, getResourcePhone } from '@/lib/format/resourceFields';
import {
  formatCardPurpose,
  formatCardRequest,
} from '@/lib/format/showCardText';
import { SPACING } from '@/lib/theme/metrics';

function formatContactLines(resource: Resource): string {
  const phone = getResourcePhone(resource);
  return joinParts(
    [
      isLocalResource(resource) && formatAddress(resource, '\n'),
      phone ? formatPhone(phone, 'en') : resource.website,
    ],
    '\n',
  );
}

interface EnglishCardProps {
  spokenLanguageCode: string;
  resource: Resource | undefined;
}

/** The card that a driver or receptionist reads: English and left to right in every app language. */
export function EnglishCard({
  spokenLanguageCode,
  resource,
}: EnglishCardProps): ReactElement {
  const requestLines = formatCardRequest(spokenLanguageCode, 'en').replaceAll(
    '. ',
    '.\n',
  );

  return (
    <LanguageScope language="en">
      <Card style={styles.card}>
        <Text size={resource ? 'headline' : 'display'} weight="semibold">
          {requestLines}
        </Text>
        {resource && (
          <>
            <Divider />
            <Text size="large" color="textSecondary">
              {formatCardPurpose(resource)}
            </Text>
            <Text size="headline" weight="semibold" color="primary">
              {resource.name.en}
            </Text>
            <Text size="title">{formatContactLines(resource)}</Text>
          </>
        )}
      </Card>
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl },
});
