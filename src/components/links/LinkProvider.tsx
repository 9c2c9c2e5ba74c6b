import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useRequiredContext } from '@/adapters/useRequiredContext';

import { LinkFailureDialog, type LinkKind } from './LinkFailureDialog';

export interface Link {
  kind: LinkKind;
  /** Tried in order until one opens. */
  urls: string[];
  /** The number or address to show if none opens. */
  displayText: string;
  /** True for 911 and 988. The link's button must set `acceptsEveryTap`. */
  isUrgent?: boolean;
}

type OpenLink = (link: Link) => Promise<void>;

const LinkContext = createContext<OpenLink | null>(null);

export function useOpenLink(): OpenLink {
  return useRequiredContext(
    LinkContext,
    'useOpenLink requires a LinkProvider ancestor',
  );
}

export function LinkProvider({ children }: PropsWithChildren): ReactElement {
  const { externalApps } = useAdapters();
  const [failedLink, setFailedLink] = useState<Link | null>(null);

  const openLink = useCallback<OpenLink>(
    async (link) => {
      for (const url of link.urls) {
        try {
          await externalApps.openUrl(url);
          return;
        } catch {
          // The error holds the URL, so it is never logged.
        }
      }
      setFailedLink(link);
    },
    [externalApps],
  );

  return (
    <LinkContext value={openLink}>
      {children}
      {failedLink && (
        <LinkFailureDialog
          kind={failedLink.kind}
          displayText={failedLink.displayText}
          onClose={() => setFailedLink(null)}
        />
      )}
    </LinkContext>
  );
}
