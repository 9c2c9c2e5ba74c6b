import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header, HeaderTitle } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSavedStore } from '@/stores/hooks';

import { FindHelpButton } from '../components/FindHelpButton';
import { SavedList } from '../components/SavedList';
import { ShareListButton } from '../components/ShareListButton';

function NothingSavedState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="star-outline"
      title={t('saved.empty')}
      message={t('saved.emptyMessage')}
    >
      <FindHelpButton />
    </EmptyState>
  );
}

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isEmpty = useSavedStore(
    (state) =>
      state.savedResources.length === 0 &&
      state.notes.length === 0 &&
      state.noteDrafts.length === 0,
  );
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing && !isFocused) {
    setIsEditing(false);
  }

  return (
    <Screen>
      <Header>
        <HeaderTitle title={t('tabs.saved')} />
        {/* Share appears after its lookup, and must not move Edit. */}
        <ShareListButton />
        {!isEmpty && (
          <HeaderButton
            icon={isEditing ? 'check' : 'pencil-outline'}
            label={isEditing ? t('common.done') : t('common.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </Header>
      {isEmpty ? (
        <ScrollContent>
          <NothingSavedState />
        </ScrollContent>
      ) : (
        <SavedList isEditing={isEditing} />
      )}
    </Screen>
  );
}
