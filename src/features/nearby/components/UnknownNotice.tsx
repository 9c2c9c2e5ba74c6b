import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';

import type { ResultsProps } from './filterProps';

/** Counts the resources whose hours or cost are unknown, and shows or hides them. An empty result says this itself. */
export function UnknownNotice({
  results: { unknownResources, local, filter },
  onChangeFilter,
  style,
}: ResultsProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { includesUnknown } = filter;
  if (unknownResources === null || local.totalCount === 0) {
    return null;
  }

  const resourceCount = t('nearby.resourceCount', {
    count: unknownResources.resourceCount,
  });
  return (
    <Notice
      icon="help-circle-outline"
      tone="primary"
      message={t(`nearby.unknownCount.${unknownResources.field}`, {
        resourceCount,
      })}
      action={{
        label: t(includesUnknown ? 'nearby.hideUnknown' : 'nearby.showUnknown'),
        onPress: () =>
          onChangeFilter({ ...filter, includesUnknown: !includesUnknown }),
      }}
      style={style}
    />
  );
}
