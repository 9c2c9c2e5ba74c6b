import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface ShowMoreButtonProps {
  sectionTitle: string;
  onPress: () => void;
}

/** Ends a section that has more rows. Loading on scroll would keep the sections below out of reach. */
export function ShowMoreButton({
  sectionTitle,
  onPress,
}: ShowMoreButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      variant="outline"
      icon="chevron-down"
      label={t('sections.showMore')}
      accessibilityLabel={`${t('sections.showMore')}: ${sectionTitle}`}
      onPress={onPress}
    />
  );
}
