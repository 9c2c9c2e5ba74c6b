import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { ExternalApps } from '@/adapters/externalApps';
import { useRequiredContext } from '@/adapters/useRequiredContext';
import { useBackgroundTimeout } from '@/components/privacy/useBackgroundTimeout';
import { useSensitiveContent } from '@/components/privacy/useSensitiveContent';

import { HistoryWarningSheet } from './HistoryWarningSheet';
import { LinkFailureDialog } from './LinkFailureDialog';
import type { Link } from './links';

type OpenLink = (link: Link) => Promise<void>;

const LinkContext = createContext<OpenLink | null>(null);

export function useOpenLink(): OpenLink {
  return useRequiredContext(
    LinkContext,
    'useOpenLink requires a LinkProvider ancestor',
  );
}

/** Resolves with false if no app accepts `link`. */
async function openInExternalApp(
  link: Link,
  externalApps: ExternalApps,
): Promise<boolean> {
  const requests =
    link.kind === 'sms'
      ? [
          (): Promise<void> =>
            externalApps.composeSms(link.dialString, link.keyword ?? ''),
        ]
      : link.urls.map((url) => (): Promise<void> => externalApps.openUrl(url));

  for (const sendRequest of requests) {
    try {
      await sendRequest();
      return true;
    } catch {
      // The error holds the URL, so it is never logged.
    }
  }
  return false;
}

export function LinkProvider({ children }: PropsWithChildren): ReactElement {
  const { externalApps } = useAdapters();
  // The sheet stays open during the call, so that a return after it leaves the screen behind the sheet.
  const [warnedLink, setWarnedLink] = useState<Link | null>(null);
  const [failedLink, setFailedLink] = useState<Link | null>(null);
  useSensitiveContent(warnedLink !== null);
  useBackgroundTimeout(() => {
    setWarnedLink(null);
    setFailedLink(null);
  });

  const openWithoutWarning = useCallback<OpenLink>(
    async (link) => {
      if (!(await openInExternalApp(link, externalApps))) {
        setFailedLink(link);
      }
    },
    [externalApps],
  );

  const openLink = useCallback<OpenLink>(
    async (link) => {
      if (link.historyWarning && !link.isUrgent) {
        setWarnedLink(link);
      } else {
        await openWithoutWarning(link);
      }
    },
    [openWithoutWarning],
  );

  return (
    <LinkContext value={openLink}>
      {children}
      {warnedLink?.historyWarning && !failedLink && (
        <HistoryWarningSheet
          {...warnedLink.historyWarning}
          link={warnedLink}
          onOpenLink={openWithoutWarning}
          onClose={() => setWarnedLink(null)}
        />
      )}
      {failedLink && (
        <LinkFailureDialog
          link={failedLink}
          onClose={() => setFailedLink(null)}
        />
      )}
    </LinkContext>
  );
}
