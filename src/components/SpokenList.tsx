import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaggedText } from '@/lib/i18n/localizedText';
import { SPACING } from '@/lib/theme/metrics';

import { useHasVoice, useSpeech } from './hooks/useSpeech';
import { Button } from './ui/Button';
import { FixedBarScope } from './ui/FixedBarScope';
import { IconButton } from './ui/IconButton';
import { useLanguage } from './ui/LanguageScope';
import {
  hasTitleLine,
  type Section,
  SectionList,
  type SectionListProps,
} from './ui/SectionList';
import { SpeechHighlight } from './ui/SpeechHighlight';

interface SpokenListProps<Item> extends Omit<
  SectionListProps<Item>,
  'activeItemKey'
> {
  /** Called when the user presses Listen. Must leave out the user's own text. */
  createUtterances: (item: Item) => TaggedText[];
}

function addToFirstTitle<Item>(
  sections: Section<Item>[],
  button: ReactElement,
): Section<Item>[] {
  const firstSection = sections.find(hasTitleLine);
  return sections.map((section) =>
    section === firstSection
      ? {
          ...section,
          titleActions: (
            <>
              {section.titleActions}
              {button}
            </>
          ),
        }
      : section,
  );
}

/** A SectionList with a Listen button, which reads the rows in turn, and highlights and scrolls to each. */
export function SpokenList<Item extends object>({
  sections,
  getItemKey,
  renderItem,
  createUtterances,
  ...listProps
}: SpokenListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const hasVoice = useHasVoice(useLanguage());
  const { activeItemId, startSpeaking, stopSpeaking } = useSpeech();
  const [spokenKeys, setSpokenKeys] = useState('');
  const items = sections.flatMap((section) => section.items);
  const currentKeys = items.map(getItemKey).join();

  // A new filter or query has replaced the rows that are being read.
  if (activeItemId !== null && currentKeys !== spokenKeys) {
    stopSpeaking();
  }

  function speakRows(): void {
    setSpokenKeys(currentKeys);
    startSpeaking(
      items.map((item) => ({
        id: getItemKey(item),
        utterances: createUtterances(item),
      })),
    );
  }

  const listenButton = (
    <IconButton
      icon="volume-high"
      tone="link"
      accessibilityLabel={t('resource.listenToList')}
      onPress={speakRows}
    />
  );

  return (
    <>
      {/* Listen scrolls away, and the volume hint covers the bottom edge. */}
      {activeItemId !== null && (
        <FixedBarScope>
          <Button
            size="pill"
            icon="stop"
            label={t('speech.stop')}
            onPress={stopSpeaking}
            style={styles.stopButton}
          />
        </FixedBarScope>
      )}
      <SectionList
        {...listProps}
        sections={hasVoice ? addToFirstTitle(sections, listenButton) : sections}
        activeItemKey={activeItemId}
        getItemKey={getItemKey}
        renderItem={(item) => (
          <SpeechHighlight isActive={getItemKey(item) === activeItemId}>
            {renderItem(item)}
          </SpeechHighlight>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stopButton: {
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
});
