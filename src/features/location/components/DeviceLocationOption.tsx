import { type ReactElement, useState } from 'react';

import { useLocationStore } from '@/stores/hooks';

import { LocateButton } from './LocateButton';
import { type LocateFailure, LocateFailureNotice } from './LocateFailureNotice';

/** "Use my location" in a sheet. After a denial, a link to the system settings replaces it. */
export function DeviceLocationOption({
  onLocated,
}: {
  onLocated: () => void;
}): ReactElement {
  const [failure, setFailure] = useState<LocateFailure | null>(null);
  const isDenied = useLocationStore((state) => state.isPermissionDenied);

  if (isDenied) {
    return <LocateFailureNotice failure="permission_denied" />;
  }

  return (
    <>
      <LocateButton
        variant="outline"
        onLocated={onLocated}
        onFailure={setFailure}
      />
      {failure !== null && failure !== 'permission_denied' && (
        <LocateFailureNotice failure={failure} />
      )}
    </>
  );
}
