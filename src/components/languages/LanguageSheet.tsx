import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { LanguageList, type LanguageListProps } from './LanguageList';

interface LanguageSheetProps<Code> extends Omit<
  LanguageListProps<Code>,
  'accessibilityLabel'
> {
  title: string;
  onClose: () => void;
  /** Shown above the list. */
  children?: ReactNode;
}

/** A LanguageList in a sheet that closes once the user picks a language. */
export function LanguageSheet<Code extends string>({
  title,
  onSelect,
  onClose,
  children,
  ...listProps
}: LanguageSheetProps<Code>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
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
