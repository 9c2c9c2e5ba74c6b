import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/components/ui/LanguageScope';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import type { ZonedSchedule } from '@/lib/format/resourceHours';
import { selectsDate } from '@/lib/schedule/openingStatus';
import {
  formatDayHours,
  listWeekRows,
  type WeekRow,
} from '@/lib/schedule/scheduleText';
import { SPACING } from '@/lib/theme/metrics';

function DayLine({
  label,
  hours,
  isToday,
}: WeekRow & { isToday: boolean }): ReactElement {
  const { colors } = useTheme();
  const weight = isToday ? 'semibold' : 'regular';

  return (
    <View
      accessible
      style={[
        styles.day,
        isToday && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text size="small" weight={weight}>
        {label}
      </Text>
      <Text size="small" weight={weight}>
        {hours}
      </Text>
    </View>
  );
}

/** Today's hours. A tap shows or hides the week. */
export function WeekHours({ schedule, clock }: ZonedSchedule): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Row
        icon="clock-outline"
        caption={t('resource.hoursToday')}
        label={formatDayHours(schedule, clock.date, language)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.week}>
          {listWeekRows(schedule, language).map((row, index) => (
            <DayLine
              key={index}
              {...row}
              isToday={selectsDate(
                { weekdays: [row.weekday], weeks: row.weeks },
                clock.date,
              )}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
  },
});
