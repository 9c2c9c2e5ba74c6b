import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useLanguage } from '@/components/ui/LanguageScope';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/components/ui/useDisclosure';
import type { SearchLocation } from '@/lib/search/searchPlan';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { formatLocationName } from '../searchText';

interface LocationChipProps {
  location: SearchLocation;
  /** Every location of that name. */
  alternatives: SearchLocation[];
  onSelect: (location: SearchLocation | null) => void;
}

/** The origin of one search, which the user can remove or change to another town of its name. */
export function LocationChip({
  location,
  alternatives,
  onSelect,
}: LocationChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const sheet = useDisclosure();
  const name = formatLocationName(location, language);
  const options = alternatives.map((alternative, index) => ({
    value: index,
    label: formatLocationName(alternative, language),
  }));
  const label = t(
    location.city === null ? 'search.inState' : 'search.nearTown',
    { name },
  );
  const content = (
    <>
      <Icon name="map-marker" size={18} color="onPrimaryContainer" />
      <Text size="small" color="onPrimaryContainer">
        {label}
      </Text>
    </>
  );

  return (
    <View
      style={[
        styles.chip,
        {
          backgroundColor: colors.primaryContainer,
          borderColor: colors.primary,
        },
      ]}
    >
      {alternatives.length > 1 ? (
        <Touchable aria-label={label} onPress={sheet.open} style={styles.name}>
          {content}
          <Icon name="chevron-down" size={18} color="onPrimaryContainer" />
        </Touchable>
      ) : (
        <View style={styles.name}>{content}</View>
      )}
      <IconButton
        icon="close"
        accessibilityLabel={t('search.removeLocation', { name })}
        onPress={() => onSelect(null)}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('search.chooseLocation')}
          options={options}
          selectedValue={options.findIndex((option) => option.label === name)}
          onSelect={(index) => onSelect(alternatives[index] ?? null)}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: BORDER_RADIUS.pill,
  },
  name: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: BORDER_RADIUS.pill,
  },
});
