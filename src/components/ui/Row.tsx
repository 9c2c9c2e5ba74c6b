import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/lib/format/list';
import type { Language } from '@/lib/i18n/languages';
import { SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { ICON_TILE_SIZE, IconTile } from './IconTile';
import { Text } from './Text';
import { type PressProps, Touchable } from './Touchable';
import { useContentLayout } from './useContentLayout';

interface RowProps extends Partial<PressProps> {
  label: string;
  /** The language of `label`, if it is not the app's. */
  language?: Language;
  /** Small text above the label. */
  caption?: string;
  /** Small text after the label, such as a setting's current value. */
  value?: string;
  icon?: IconName;
  /** A category's color, for a solid icon tile. */
  iconColor?: string;
  isDestructive?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  hasChevron?: boolean;
  /** Makes the row a button that shows or hides more content. */
  isExpanded?: boolean;
  /** A decoration at the end of the row. */
  trailing?: ReactNode;
}

/** One row of a RowGroup, and one stop for a screen reader. */
export function Row({
  label,
  language,
  caption,
  value,
  icon,
  iconColor,
  isDestructive = false,
  isChecked,
  hasChevron = false,
  isExpanded,
  trailing,
  acceptsEveryTap,
  onPress,
}: RowProps): ReactElement {
  const { isStacked } = useContentLayout();
  const isRadio = isChecked !== undefined;

  const content = (
    <>
      {isRadio && (
        <View style={styles.radio}>
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isChecked ? 'primary' : 'inputBorder'}
          />
        </View>
      )}
      {icon && !isStacked && (
        <IconTile
          icon={icon}
          solidColor={iconColor}
          tone={isDestructive ? 'danger' : 'primary'}
        />
      )}
      <View style={styles.texts}>
        {caption !== undefined && (
          <Text size="small" color="textSecondary">
            {caption}
          </Text>
        )}
        <View style={styles.labelLine}>
          <Text
            language={language}
            weight={isChecked ? 'medium' : 'regular'}
            color={isDestructive ? 'danger' : 'text'}
          >
            {label}
          </Text>
          {value !== undefined && (
            <Text size="small" color="textSecondary">
              {value}
            </Text>
          )}
        </View>
      </View>
      {trailing}
      {isExpanded !== undefined && (
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="textSecondary"
        />
      )}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-label={joinParts([caption, label, value], ', ')}
      acceptsEveryTap={acceptsEveryTap}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  radio: { width: ICON_TILE_SIZE, alignItems: 'center' },
  texts: { flex: 1, paddingVertical: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
