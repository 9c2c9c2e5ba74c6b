import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { ActionMessage, type MessageAction } from './ActionMessage';
import { FixedBarScope } from './FixedBarScope';
import type { IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { type Tone, TONES } from './tones';
import { useContentLayout } from './useContentLayout';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: MessageAction;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message among the content. */
export function Notice({
  icon,
  message,
  tone = 'warning',
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <ActionMessage
        icon={icon}
        message={message}
        color={content}
        action={action}
      />
    </View>
  );
}

/** A Notice that spans the screen under the header. */
export function NoticeBar(
  noticeProps: Omit<NoticeProps, 'style'>,
): ReactElement {
  const { gutter } = useContentLayout();

  return (
    <FixedBarScope>
      <Notice
        {...noticeProps}
        style={[styles.bar, { paddingHorizontal: gutter }]}
      />
    </FixedBarScope>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: BORDER_RADIUS.control,
  },
  bar: { paddingVertical: 0, borderRadius: 0 },
});
