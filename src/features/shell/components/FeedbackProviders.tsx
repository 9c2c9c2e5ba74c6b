import type { PropsWithChildren, ReactElement } from 'react';

import { LinkProvider } from '@/components/links/LinkProvider';
import { OverlayHost } from '@/components/ui/OverlayHost';
import {
  FloatingSnackbar,
  SnackbarProvider,
} from '@/components/ui/SnackbarProvider';
import { LockFailureDialog } from '@/features/privacy/components/LockFailureDialog';
import { PrivacyCover } from '@/features/privacy/components/PrivacyCover';

/**
 * Stacks the layers above the screens. The inner host shows their sheets, which
 * can open links. The outer host shows a link's warning or failure above those sheets.
 */
export function FeedbackProviders({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <SnackbarProvider>
      <OverlayHost>
        <LinkProvider>
          <OverlayHost>
            {children}
            <LockFailureDialog />
          </OverlayHost>
        </LinkProvider>
      </OverlayHost>
      <FloatingSnackbar />
      <PrivacyCover />
    </SnackbarProvider>
  );
}
