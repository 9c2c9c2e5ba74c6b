import type { ReactElement, ReactNode } from 'react';

import { useDisclosure } from '@/components/ui/useDisclosure';
import {
  resolveTownLocation,
  resolveZipLocation,
  type TypedLocation,
} from '@/lib/userData/currentLocation';

import { TownForm } from './TownForm';
import { ZipForm } from './ZipForm';

interface LocationEntryProps {
  autoFocus?: boolean;
  /** Shown above the ZIP form. */
  notice?: ReactNode;
  /** Called when the user edits the ZIP code or opens the town form. */
  onEdit?: () => void;
  onSubmit: (location: TypedLocation) => void;
  /** Shown under the ZIP form. */
  children?: ReactNode;
}

/** Asks for a ZIP code or a town. The town form shows alone, so that its suggestions fit above the keyboard. */
export function LocationEntry({
  autoFocus,
  notice,
  onEdit,
  onSubmit,
  children,
}: LocationEntryProps): ReactElement {
  const townForm = useDisclosure();

  function openTownForm(): void {
    onEdit?.();
    townForm.open();
  }

  if (townForm.isOpen) {
    return (
      <TownForm
        onSelect={(town) => onSubmit(resolveTownLocation(town))}
        onSwitchToZip={townForm.close}
      />
    );
  }

  return (
    <>
      {notice}
      <ZipForm
        autoFocus={autoFocus}
        onEdit={onEdit}
        onSubmit={(zipRecord) => onSubmit(resolveZipLocation(zipRecord))}
        onSwitchToTown={openTownForm}
      />
      {children}
    </>
  );
}
