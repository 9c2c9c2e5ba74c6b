import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { SpeakButton } from '@/components/SpeakButton';
import { FadeInView } from '@/components/ui/FadeInView';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import type { Resource } from '@/lib/catalog/types';
import { formatName } from '@/lib/format/resourceText';
import { createResourceUtterances } from '@/lib/format/utterances';
import { hasSensitiveSubject } from '@/lib/privacy/sensitiveSubjects';

interface ResourceHeaderProps {
  resource: Resource;
  now: Date;
  /** True once the large title has scrolled away. */
  isCollapsed: boolean;
}

export function ResourceHeader({
  resource,
  now,
  isCollapsed,
}: ResourceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSensitive = hasSensitiveSubject(resource);

  return (
    <BackHeader isSensitive={isSensitive}>
      {/* "Leave now" leaves no width for the name. */}
      {isCollapsed && !isSensitive && (
        <FadeInView style={styles.name}>
          <Text size="large" weight="semibold" color="onFill" numberOfLines={1}>
            {formatName(resource.name, language)}
          </Text>
        </FadeInView>
      )}
      <SpeakButton
        variant="header"
        size="pill"
        isIconOnly={isCollapsed || isSensitive}
        label={t('speech.listen')}
        utterances={createResourceUtterances(resource, language, now)}
      />
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
