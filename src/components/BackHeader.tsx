import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from './navigation';
import { Header, HeaderTitle } from './ui/Header';
import { IconButton } from './ui/IconButton';

interface BackHeaderProps {
  title?: string;
  children?: ReactNode;
}

/** The header of a screen above the tabs. */
export function BackHeader({ title, children }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Header>
      <IconButton
        icon="arrow-left"
        tone="header"
        accessibilityLabel={t('common.back')}
        onPress={goBack}
      />
      {title !== undefined && <HeaderTitle title={title} />}
      {children}
    </Header>
  );
}
