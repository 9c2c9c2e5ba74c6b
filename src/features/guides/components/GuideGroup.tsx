import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/ui/Grid';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SpeechHighlight } from '@/components/ui/SpeechHighlight';
import { useContentLayout } from '@/components/ui/useContentLayout';
import type { Guide } from '@/lib/guides/types';

import { GuideTile } from './GuideTile';

interface GuideGroupProps {
  title: string;
  guides: Guide[];
  spokenGuideId: string | null;
}

/** A titled grid of guides. Renders nothing if `guides` is empty. */
export function GuideGroup({
  title,
  guides,
  spokenGuideId,
}: GuideGroupProps): ReactElement | null {
  const { isStacked } = useContentLayout();
  if (guides.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionTitle title={title} />
      <Grid columnCount={isStacked ? 1 : 2}>
        {guides.map((guide) => (
          <SpeechHighlight
            key={guide.id}
            isActive={guide.id === spokenGuideId}
            style={styles.cell}
          >
            <GuideTile guide={guide} />
          </SpeechHighlight>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
});
