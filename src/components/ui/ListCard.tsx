import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { allowLineBreaks } from '@/lib/format/lineBreaks';
import { joinParts } from '@/lib/format/list';
import type { Language } from '@/lib/i18n/languages';
import {
  DENSE_CARD_PADDING,
  MIN_TOUCH_SIZE,
  SPACING,
} from '@/lib/theme/metrics';

import { Card } from './Card';
import { FactLine, type FactLineProps } from './FactLine';
import { IconButton, type IconButtonProps } from './IconButton';
import { NoteExcerpt } from './NoteExcerpt';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useContentLayout } from './useContentLayout';

export interface ListCardProps extends FactLineProps {
  icon: ReactNode;
  title: string;
  /** The language of `title`, if it is not the app's. */
  titleLanguage?: Language;
  subtitle: string | null;
  /** One line of the user's own note. */
  excerpt?: string;
  /** The round buttons at the end of the card. */
  buttons: IconButtonProps[];
  /** Screen readers offer these as the card's actions, in place of `buttons`. */
  accessibilityActions?: IconButtonProps[];
  /** Cuts long text short, for a card that covers other content. */
  isCompact?: boolean;
  onPress: () => void;
}

/** An item of a list, and one stop for a screen reader. */
export function ListCard({
  icon,
  title,
  titleLanguage,
  subtitle,
  excerpt,
  facts,
  badges,
  buttons,
  accessibilityActions = buttons,
  isCompact = false,
  onPress,
}: ListCardProps): ReactElement {
  const layout = useContentLayout();
  const isStacked = buttons.length > 1 ? layout.isNarrow : layout.isStacked;
  const buttonsWidth = buttons.length * (MIN_TOUCH_SIZE + SPACING.xs);
  // On a narrow screen about two words fit beside the icon, so the details go below it.
  const isSingleRow = !isStacked && (isCompact || !layout.isNarrow);
  const maxTitleLines = isSingleRow || isCompact ? 2 : 3;
  // A line of enlarged text holds too few words to cut a name short.
  const isTitleTruncated = isCompact || layout.fontScale <= 1;
  const factLabels = [...facts, ...badges].map(({ label }) => label);

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    accessibilityActions[Number(event.nativeEvent.actionName)]?.onPress();
  }

  const details = (
    <>
      {subtitle !== null && (
        <Text
          size="small"
          color="textSecondary"
          numberOfLines={isCompact ? 1 : undefined}
        >
          {subtitle}
        </Text>
      )}
      <FactLine facts={facts} badges={badges} />
      {excerpt !== undefined && <NoteExcerpt text={excerpt} />}
    </>
  );

  return (
    <Card>
      <Touchable
        aria-label={joinParts([title, subtitle, ...factLabels, excerpt], '. ')}
        accessibilityActions={accessibilityActions.map((action, index) => ({
          name: String(index),
          label: action.accessibilityLabel,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        style={[styles.body, isSingleRow && styles.denseBody]}
      >
        <View
          style={[
            styles.head,
            !isStacked && styles.horizontalHead,
            isSingleRow && styles.centeredHead,
          ]}
        >
          {icon}
          <View
            style={!isStacked && [styles.texts, { marginEnd: buttonsWidth }]}
          >
            <Text
              weight="medium"
              language={titleLanguage}
              numberOfLines={isTitleTruncated ? maxTitleLines : undefined}
            >
              {allowLineBreaks(title)}
            </Text>
            {isSingleRow && details}
          </View>
        </View>
        {!isSingleRow && details}
      </Touchable>
      {/* The buttons lie over the card's own button, because buttons must not nest. */}
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={[styles.buttons, isSingleRow && styles.centeredButtons]}
      >
        {buttons.map((button, index) => (
          <IconButton key={index} {...button} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.md },
  denseBody: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.md,
    paddingVertical: DENSE_CARD_PADDING,
  },
  head: { gap: SPACING.md },
  horizontalHead: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  centeredHead: { alignItems: 'center' },
  texts: { flex: 1, justifyContent: 'center' },
  buttons: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  centeredButtons: { bottom: SPACING.md },
});
