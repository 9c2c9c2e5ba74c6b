import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BORDER_RADIUS, SPACING } from '@/lib/theme/metrics';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { useTheme } from './ThemeProvider';

const SKELETON_OPACITIES = [1, 0.7, 0.4];

/** A query that ends sooner would only make the skeleton flash. */
const SKELETON_DELAY_MS = 300;

/** Skeleton rows, shown once loading has lasted SKELETON_DELAY_MS. */
export function LoadingState(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceMuted };
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) {
    return null;
  }

  return (
    <View aria-busy>
      <SectionTitle title={t('common.loading')} />
      {SKELETON_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: '80%' }]} />
            <View style={[styles.line, fill, { width: '60%' }]} />
            <View style={[styles.line, fill, { width: '30%' }]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
  },
  tile: { width: 44, height: 44, borderRadius: BORDER_RADIUS.control },
  lines: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.xs },
  line: { height: 14, borderRadius: BORDER_RADIUS.pill },
});
