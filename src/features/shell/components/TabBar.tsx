import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'nearby', labelKey: 'tabs.nearby', icon: 'map-marker' },
  { routeName: 'guides', labelKey: 'guides.title', icon: 'book-open-variant' },
  { routeName: 'saved', labelKey: 'tabs.saved', icon: 'star' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'cog' },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      // VoiceOver announces tabs only inside a view with the tab bar trait.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      // A collapsable view's children are mounted beside it, not inside it.
      collapsable={false}
      testID="tab-bar"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            // The tab role maps to no iOS trait.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            // Merging keeps the tab's params, which hold Nearby's filter.
            onPress={() => navigation.navigate(routeName, {}, { merge: true })}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? colors.primaryContainer
                    : colors.transparent,
                },
              ]}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
            </View>
            <Text
              size="tab"
              weight={isSelected ? 'medium' : 'regular'}
              color={color}
              isCentered
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    // Each tab starts at its content's width, so that a long label takes space from short ones.
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    maxWidth: 160,
    paddingTop: SPACING.xs,
    borderRadius: BORDER_RADIUS.control,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: BORDER_RADIUS.pill,
    overflow: 'hidden',
  },
});
