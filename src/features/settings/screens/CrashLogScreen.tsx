import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/BackHeader';
import { useShareText } from '@/components/hooks/useShareText';
import { goBack } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LanguageScope } from '@/components/ui/LanguageScope';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/stores/hooks';

function CrashLogContent({ logText }: { logText: string }): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();

  if (logText === '') {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t('crashLog.empty')}
        message={t('crashLog.description')}
      >
        <Button icon="check" label={t('common.done')} onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <>
      <Notice
        icon="lock-outline"
        tone="primary"
        message={t('crashLog.description')}
      />
      <Button
        icon="share-variant"
        label={t('share.title')}
        onPress={() => shareText(logText)}
      />
      <LanguageScope language="en">
        <Card isPadded>
          <Text selectable size="small" color="textSecondary">
            {logText}
          </Text>
        </Card>
      </LanguageScope>
    </>
  );
}

export function CrashLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { crashLog } = useStores();
  const [logText, setLogText] = useState<string | null>(null);

  useEffect(() => {
    void crashLog.readText().then(setLogText);
  }, [crashLog]);

  return (
    <Screen>
      <BackHeader title={t('crashLog.title')} />
      <ScrollContent>
        {logText !== null && <CrashLogContent logText={logText} />}
      </ScrollContent>
    </Screen>
  );
}
