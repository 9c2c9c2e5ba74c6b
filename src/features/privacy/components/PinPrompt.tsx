import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockStore } from '@/stores/hooks';

import { PinEntry } from './PinEntry';
import { useRetryDelay } from '../hooks/useRetryDelay';

interface PinPromptProps {
  /** Shown until a PIN is wrong. */
  hint: string;
  onAccepted?: () => void;
  children?: ReactNode;
}

/** Returns "4:05" for 245. */
function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Asks for the current PIN, and unlocks the app if it is right. */
export function PinPrompt({
  hint,
  onAccepted,
  children,
}: PinPromptProps): ReactElement {
  const { t } = useTranslation();
  const unlockApp = useLockStore((state) => state.unlockApp);
  const failureCount = useLockStore((state) => state.pinFailures.failureCount);
  const delaySeconds = useRetryDelay();

  function getMessage(): string {
    if (delaySeconds > 0) {
      return t('lock.wait');
    }
    return failureCount > 0 ? t('lock.wrongPin', { failureCount }) : hint;
  }

  function submitPin(pin: string): void {
    if (unlockApp(pin)) {
      onAccepted?.();
    }
  }

  return (
    <PinEntry
      title={t('lock.enterPin')}
      message={getMessage()}
      hasError={failureCount > 0}
      countdown={delaySeconds > 0 ? formatCountdown(delaySeconds) : undefined}
      onComplete={submitPin}
    >
      {children}
    </PinEntry>
  );
}
