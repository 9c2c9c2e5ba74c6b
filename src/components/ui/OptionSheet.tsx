import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Row';
import { RowGroup } from './RowGroup';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

/** A sheet of radio buttons that closes once the user picks one. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ value, label, language }) => (
            <Row
              key={String(value)}
              label={label}
              language={language}
              isChecked={value === selectedValue}
              onPress={() => {
                onClose();
                onSelect(value);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
