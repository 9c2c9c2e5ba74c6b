import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { HintProps } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { joinParts } from '@/lib/format/list';
import { getStateName } from '@/lib/geo/states';
import { canSuggestTowns, suggestTowns } from '@/lib/geo/townSearch';
import type { Town } from '@/lib/geo/types';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { SPACING } from '@/lib/theme/metrics';

const MAX_SUGGESTION_COUNT = 5;

interface TownFormProps {
  onSelect: (town: Town) => void;
  onSwitchToZip: () => void;
}

/** A field for a town's name, with suggestions from the bundled table. */
export function TownForm({
  onSelect,
  onSwitchToZip,
}: TownFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const towns = suggestTowns(text, MAX_SUGGESTION_COUNT);
  const [firstTown] = towns;
  const isNotFound = !firstTown && canSuggestTowns(text);
  const hint: HintProps = {
    icon: 'city-variant-outline',
    text: t('location.townHint'),
  };

  // With several suggestions, the key only closes the keyboard, which uncovers them.
  function selectOnlyTown(): void {
    if (firstTown && towns.length === 1) {
      onSelect(firstTown);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('location.townLabel')}
        hint={firstTown ? undefined : hint}
        errorMessage={isNotFound ? t('location.townNotFound') : null}
        value={text}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={selectOnlyTown}
      />
      <RowGroup>
        {towns.map((town) => (
          <Row
            key={`${town.name} ${town.zip}`}
            icon="map-marker-outline"
            label={isolateLeftToRight(
              joinParts([town.name, getStateName(town.state)], ', '),
              language,
            )}
            onPress={() => onSelect(town)}
          />
        ))}
      </RowGroup>
      <Button
        variant="text"
        icon="dialpad"
        label={t('location.enterZip')}
        onPress={onSwitchToZip}
        style={styles.zipButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height with MAX_SUGGESTION_COUNT rows, so that the field does not move while the user types.
  form: { minHeight: 440 },
  zipButton: { marginTop: SPACING.sm },
});
