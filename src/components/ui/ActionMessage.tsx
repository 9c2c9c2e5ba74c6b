import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface MessageAction {
  label: string;
  onPress: () => void;
}

interface ActionMessageProps {
  icon?: IconName;
  message: string;
  color: ColorName;
  action?: MessageAction;
  actionColor?: ColorName;
}

/** An announced message with an optional action, which wraps below it when space is short. */
export function ActionMessage({
  icon,
  message,
  color,
  action,
  actionColor = color,
}: ActionMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      <View style={styles.message}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text size="small" color={color}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text
            size="small"
            weight="semibold"
            color={actionColor}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: BORDER_RADIUS.control,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
