import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { LanguageList, type LanguageListProps } from './LanguageList';

interface LanguageSheetProps<Code> extends Omit<
  LanguageListProps<Code>,
  'accessibilityLabel'
> {
  title: string;
  onClose: () => void;
}

/** A LanguageList in a sheet that closes once the user picks a language. */
export function LanguageSheet<Code extends string>({
  title,
  onSelect,
  onClose,
  ...listProps
}: LanguageSheetProps<Code>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <LanguageList
        {...listProps}
        accessibilityLabel={title}
        onSelect={(languageCode) => {
          onClose();
          onSelect(languageCode);
        }}
      />
    </Sheet>
  );
}
