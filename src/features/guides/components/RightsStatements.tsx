import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LanguageScope } from '@/components/ui/LanguageScope';
import { Text } from '@/components/ui/Text';
import { RIGHTS_CARD_COLORS } from '@/lib/theme/guideColors';
import { SPACING } from '@/lib/theme/metrics';

/** What an officer reads: English, left to right and dark on white, in every language and theme. */
export function RightsStatements({
  statements,
}: {
  statements: string[];
}): ReactElement {
  return (
    <LanguageScope language="en">
      <Card style={styles.card}>
        <View style={styles.band} />
        <View style={styles.statements}>
          {statements.map((statement, index) => (
            <Fragment key={statement}>
              {index > 0 && <View style={styles.divider} />}
              <Text size="headline" weight="semibold" style={styles.text}>
                {statement}
              </Text>
            </Fragment>
          ))}
        </View>
      </Card>
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: RIGHTS_CARD_COLORS.background },
  band: { height: 10, backgroundColor: RIGHTS_CARD_COLORS.band },
  statements: { gap: SPACING.lg, padding: SPACING.xl },
  divider: { height: 1, backgroundColor: RIGHTS_CARD_COLORS.divider },
  text: { color: RIGHTS_CARD_COLORS.text },
});
