import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveGuideIcon } from '@/components/guides/guideIcon';
import { openGuide } from '@/components/navigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useLanguage } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { Touchable } from '@/components/ui/Touchable';
import { formatGuideTitle } from '@/lib/guides/guideText';
import type { Guide } from '@/lib/guides/types';
import { getGuideTint } from '@/lib/theme/guideColors';
import { SPACING } from '@/lib/theme/metrics';

export function GuideTile({ guide }: { guide: Guide }): ReactElement {
  const { isDark } = useTheme();
  const title = formatGuideTitle(guide, useLanguage());
  const { fill, content } = getGuideTint(guide.color, isDark);

  return (
    <Card style={styles.fill}>
      <Touchable
        aria-label={title}
        onPress={() => openGuide(guide.id)}
        style={styles.fill}
      >
        <View style={[styles.illustration, { backgroundColor: fill }]}>
          <Icon
            name={resolveGuideIcon(guide.icon)}
            size={40}
            customColor={content}
          />
        </View>
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  illustration: { alignItems: 'center', padding: SPACING.md },
  title: { padding: SPACING.md },
});
