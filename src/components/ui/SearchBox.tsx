import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  View,
} from 'react-native';

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useContentLayout } from './useContentLayout';

interface SearchBoxProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchBox({
  query,
  onChangeQuery,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <View
      style={[styles.box, styles.fill, { backgroundColor: colors.surface }]}
    >
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.title')}
        placeholder={t('search.shortPlaceholder')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.fill}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="plain"
          accessibilityLabel={t('search.clear')}
          onPress={clearQuery}
        />
      )}
    </View>
  );
}

/** Looks like a SearchBox, and opens the screen that holds the real one. */
export function SearchBoxButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isStacked } = useContentLayout();

  return (
    <Touchable
      aria-label={t('search.placeholder')}
      onPress={onPress}
      style={[styles.box, { backgroundColor: colors.surface }]}
    >
      <Icon name="magnify" size={24} color="textSecondary" />
      <Text color="textSecondary">
        {isStacked ? t('search.title') : t('search.placeholder')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.md,
    borderRadius: BORDER_RADIUS.control,
  },
  fill: { flex: 1, minWidth: 0 },
});
