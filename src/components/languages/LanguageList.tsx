import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useSpokenLanguageCode } from '@/components/hooks/useSpokenLanguageCode';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  filterLanguageCodes,
  sortLanguageCodes,
} from '@/lib/i18n/languageList';
import { getEndonym, getLanguageName } from '@/lib/i18n/languageNames';
import { isLanguage } from '@/lib/i18n/languages';
import { foldText } from '@/lib/search/text/foldText';
import { SPACING } from '@/lib/theme/metrics';

import { LanguageSearchField } from './LanguageSearchField';

/** One screen of rows. The rest render afterwards, so that a long list opens at once. */
const INITIAL_ROW_COUNT = 14;

interface LanguageGroup<Code> {
  title?: string;
  languageCodes: readonly Code[];
  /** Gives the rows a chevron, and never a radio button. */
  opensScreen?: boolean;
}

export interface LanguageListProps<Code> {
  accessibilityLabel: string;
  groups: LanguageGroup<Code>[];
  /** Makes the rows radio buttons. Null selects `emptyOption`. */
  selectedCode?: string | null;
  /** A first row that stands for no language. */
  emptyOption?: { label: string; onSelect: () => void };
  onSelect: (languageCode: Code) => void;
}

interface LanguageOptionProps {
  languageCode: string;
  isChecked: boolean | undefined;
  hasChevron: boolean | undefined;
  onPress: () => void;
}

function LanguageOption({
  languageCode,
  ...rowProps
}: LanguageOptionProps): ReactElement {
  const name = getLanguageName(languageCode, useLanguage());
  const endonym = getEndonym(languageCode);

  return (
    <Row
      {...rowProps}
      label={endonym}
      language={isLanguage(languageCode) ? languageCode : undefined}
      value={foldText(name) === foldText(endonym) ? undefined : name}
    />
  );
}

/** A search field above languages in their own names, with the user's likeliest first in each group. */
export function LanguageList<Code extends string>({
  accessibilityLabel,
  groups,
  selectedCode,
  emptyOption,
  onSelect,
}: LanguageListProps<Code>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const spokenLanguageCode = useSpokenLanguageCode();
  const { localization } = useAdapters();
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  // A sheet that shrank with its results would move the field during typing.
  const [minHeight, setMinHeight] = useState(0);
  // State, so that a selection does not reorder the open list.
  const [likelyCodes] = useState(() => [
    selectedCode ?? spokenLanguageCode,
    spokenLanguageCode,
    language,
    ...localization.getLanguageCodes(),
  ]);
  const maxRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const isRadioGroup = selectedCode !== undefined;
  const matchingGroups = groups.map((group) => ({
    ...group,
    languageCodes: sortLanguageCodes(
      filterLanguageCodes(group.languageCodes, query, language),
      likelyCodes,
      language,
    ).slice(0, maxRowCount),
  }));

  return (
    <View
      style={[styles.list, { minHeight }]}
      onLayout={({ nativeEvent }) =>
        setMinHeight(
          Math.min(Math.floor(nativeEvent.layout.height), windowHeight),
        )
      }
    >
      <LanguageSearchField query={query} onChangeQuery={setQuery} />
      {matchingGroups.every((group) => group.languageCodes.length === 0) && (
        <Notice
          icon="translate"
          tone="primary"
          message={t('languages.noMatch')}
        />
      )}
      <View
        role={isRadioGroup ? 'radiogroup' : 'group'}
        aria-label={accessibilityLabel}
        style={styles.list}
      >
        {emptyOption && query === '' && (
          <RowGroup>
            <Row
              label={emptyOption.label}
              isChecked={selectedCode === null}
              onPress={emptyOption.onSelect}
            />
          </RowGroup>
        )}
        {matchingGroups.map((group, groupIndex) => (
          <RowGroup key={groupIndex} title={group.title}>
            {group.languageCodes.map((code) => (
              <LanguageOption
                key={code}
                languageCode={code}
                isChecked={
                  isRadioGroup && !group.opensScreen
                    ? code === selectedCode
                    : undefined
                }
                hasChevron={group.opensScreen}
                onPress={() => onSelect(code)}
              />
            ))}
          </RowGroup>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
