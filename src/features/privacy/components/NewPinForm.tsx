import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useLockStore } from '@/stores/hooks';

import { PinEntry } from './PinEntry';

/** Asks for a new PIN twice, and turns the lock on. */
export function NewPinForm({
  onEnabled,
}: {
  onEnabled: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const enableLock = useLockStore((state) => state.enableLock);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [problem, setProblem] = useState<'mismatch' | 'saveFailed' | null>(
    null,
  );

  async function confirmPin(secondPin: string): Promise<void> {
    const isMatch = secondPin === firstPin;
    if (isMatch && (await enableLock(secondPin))) {
      onEnabled();
    } else {
      setProblem(isMatch ? 'saveFailed' : 'mismatch');
      setFirstPin(null);
    }
  }

  const step =
    firstPin === null
      ? {
          title: t('lock.choosePin'),
          message: t(`lock.${problem ?? 'chooseHint'}`),
          onComplete: setFirstPin,
        }
      : {
          title: t('lock.confirmPin'),
          message: t('lock.confirmHint'),
          onComplete: confirmPin,
        };

  return (
    <PinEntry {...step} hasError={firstPin === null && problem !== null}>
      <Text size="small" color="onFill" isCentered>
        {t('lock.limits')}
      </Text>
    </PinEntry>
  );
}
