import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { useTheme } from '@/components/ui/ThemeProvider';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

interface LanguageSearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function LanguageSearchField({
  query,
  onChangeQuery,
}: LanguageSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.inputBorder },
      ]}
    >
      <Icon name="magnify" size={24} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('languages.search')}
        placeholder={t('search.title')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="plain"
          accessibilityLabel={t('search.clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS.control,
  },
  input: { flex: 1, minWidth: 0 },
});
