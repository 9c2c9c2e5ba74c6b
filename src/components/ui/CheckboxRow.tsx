import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  icon: IconName;
  label: string;
  isChecked?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A row of a RowGroup that turns one option on or off. */
export function CheckboxRow({
  icon,
  label,
  isChecked = false,
  onChange,
}: CheckboxRowProps): ReactElement {
  const checkbox = (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={28}
      color={isChecked ? 'primary' : 'inputBorder'}
    />
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <View aria-hidden>
        <Row icon={icon} label={label} trailing={checkbox} />
      </View>
    </Touchable>
  );
}
