import type { PropsWithChildren, ReactElement } from 'react';

import { LinkProvider } from '@/components/links/LinkProvider';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { SnackbarProvider } from '@/components/ui/SnackbarProvider';

/**
 * Stacks the layers above the screens. The inner host shows their sheets, which
 * can open links. The outer host shows a link's failure above those sheets.
 */
export function FeedbackProviders({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <SnackbarProvider>
      <OverlayHost>
        <LinkProvider>
          <OverlayHost>{children}</OverlayHost>
        </LinkProvider>
      </OverlayHost>
    </SnackbarProvider>
  );
}
