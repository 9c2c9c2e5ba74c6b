import type { ReactElement } from 'react';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useContentLayout } from './useContentLayout';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A button beside a header's title. It drops its label where the title needs the width. */
export function HeaderButton({
  label,
  ...buttonProps
}: HeaderButtonProps): ReactElement {
  const { isNarrow } = useContentLayout();

  return isNarrow ? (
    <IconButton tone="header" accessibilityLabel={label} {...buttonProps} />
  ) : (
    <Button variant="header" size="pill" label={label} {...buttonProps} />
  );
}
