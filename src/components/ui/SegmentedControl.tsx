import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/lib/i18n/languages';
import type { ColorName } from '@/lib/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

const VARIANT_COLORS = {
  header: {
    track: 'headerControl',
    content: 'onFill',
    thumb: 'onFill',
    selectedContent: 'headerEnd',
  },
  content: {
    track: 'surfaceMuted',
    content: 'text',
    thumb: 'primaryFill',
    selectedContent: 'onFill',
  },
} satisfies Record<string, Record<string, ColorName>>;

export interface Option<Value> {
  value: Value;
  label: string;
  /** The language of `label`, if it is not the app's. */
  language?: Language;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  selectedValue: Value;
  variant?: keyof typeof VARIANT_COLORS;
  /** Must be false beside a sibling: Yoga gives a row of growing children all of its parent's width. */
  isFullWidth?: boolean;
  /** Puts each icon above its label, to save width. */
  isCompact?: boolean;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  variant = 'content',
  isFullWidth = true,
  isCompact = false,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { track, content, thumb, selectedContent } = VARIANT_COLORS[variant];

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {options.map(({ value, label, language, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? selectedContent : content;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              isFullWidth && styles.growingSegment,
              isCompact && styles.compactSegment,
            ]}
          >
            {isSelected && (
              <View
                style={[styles.thumb, { backgroundColor: colors[thumb] }]}
              />
            )}
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text
              size="small"
              weight="medium"
              color={color}
              language={language}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: BORDER_RADIUS.control,
  },
  growingSegment: { flexGrow: 1 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: BORDER_RADIUS.control,
  },
  compactSegment: {
    flexDirection: 'column',
    gap: 0,
    paddingTop: SPACING.sm,
    paddingBottom: THUMB_INSET,
  },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: BORDER_RADIUS.control - THUMB_INSET,
  },
});
