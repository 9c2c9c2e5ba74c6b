import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { CategoryRow } from './CategoryRow';

const COMMON_NEEDS = [
  { name: 'food', categoryId: 'housing_food', icon: 'food-apple' },
  { name: 'lawyer', categoryId: 'legal', icon: 'scale-balance' },
  { name: 'doctor', categoryId: 'health', icon: 'stethoscope' },
  { name: 'english', categoryId: 'education', icon: 'school' },
  { name: 'job', categoryId: 'jobs', icon: 'briefcase' },
  { name: 'shelter', categoryId: 'emergency', icon: 'bed' },
  { name: 'rent', categoryId: 'housing_food', icon: 'home-heart' },
  { name: 'court', categoryId: 'legal', icon: 'gavel' },
  {
    name: 'workPermit',
    categoryId: 'immigration',
    icon: 'card-account-details',
  },
] as const;

export const CommonNeeds = memo(function CommonNeeds({
  onSelect,
}: {
  onSelect: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <RowGroup title={t('search.commonNeeds')}>
        {COMMON_NEEDS.map(({ name, categoryId, icon }) => {
          const query = t(`search.suggestions.${name}`);
          return (
            <CategoryRow
              key={name}
              categoryId={categoryId}
              icon={icon}
              label={query}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(query);
              }}
            />
          );
        })}
      </RowGroup>
      <Hint icon="lock-outline" text={t('search.privacy')} />
    </ScrollContent>
  );
});
