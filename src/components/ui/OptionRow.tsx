import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Row } from './Row';
import type { Option } from './SegmentedControl';
import { useDisclosure } from './useDisclosure';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet to change it. */
export function OptionRow<Value extends string | number>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const { title, options, selectedValue } = sheetProps;

  return (
    <>
      <Row
        icon={icon}
        label={title}
        value={options.find(({ value }) => value === selectedValue)?.label}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
