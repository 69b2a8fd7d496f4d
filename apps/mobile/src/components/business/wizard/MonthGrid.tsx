import {
  addDays,
  koreanClock,
  koreanDay,
  moveDateProblem,
  startOfDay,
  type Day,
  type Instant,
} from '@moving-quotes/core';
import { isLuckyDay } from '@moving-quotes/core/lucky-days';
import { createContext, use, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// The package's index would bring its agenda and timeline along.
import Calendar from 'react-native-calendars/src/calendar';

import { Column, IconButton, Row, Tappable, Text } from '@/components/ui';
import { corners, space, usePalette, type Ink } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

export type DayChoice = { selected?: Day; now: Instant; onSelect: (day: Day) => void };

/** The calendar would tell "today" by the device's clock and zone, so the days ask here. */
const ChoiceContext = createContext<DayChoice | null>(null);

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

/** By the day of the week, in the colours of a Korean calendar. */
const WEEKEND_INKS: Partial<Record<number, Ink>> = { 0: 'danger', 6: 'blue' };

function LuckyMark({ ink = 'warning' }: { ink?: Ink }): ReactElement {
  return <View style={[styles.mark, { backgroundColor: usePalette()[ink] }]} />;
}

type HeaderProps = {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (count: number) => void;
};

function MonthHeader({ month, addMonth }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const name = t('format.months').split(' ')[month.getMonth()] ?? '';
  return (
    <Column gap="sm" style={styles.header}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('wizard.lastMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text grow testID="month" aria-live="polite" variant="heading" align="center">
          {t('wizard.month', { month: name, year: month.getFullYear() })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('wizard.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {t('format.weekdays')
          .split(' ')
          .map((weekday, index) => (
            <Text
              key={weekday}
              grow
              variant="tinyStrong"
              ink={WEEKEND_INKS[index] ?? 'secondary'}
              align="center"
            >
              {weekday}
            </Text>
          ))}
      </Row>
    </Column>
  );
}

/** A day that is not possible can still be picked, so that the step can say why. */
function DayCell({ date }: { date?: { dateString: Day; day: number } }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const choice = use(ChoiceContext);
  const day = date?.dateString;
  // The conversion counts through a thousand years, which is too slow for every render.
  const isLuckyDate = useMemo(() => day !== undefined && isLuckyDay(day), [day]);
  if (!day || !choice) return null;

  const isSelected = day === choice.selected;
  const isPossible = !moveDateProblem(day, choice.now);
  const isLucky = isPossible && isLuckyDate;
  const weekday = koreanClock(startOfDay(day)).getUTCDay();
  const restingInk = isPossible ? (WEEKEND_INKS[weekday] ?? 'text') : 'secondary';
  return (
    <Tappable
      testID={`day-${day}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={isLucky ? `${format.day(day)}, ${t('wizard.luckyDay')}` : format.day(day)}
      onPress={() => choice.onSelect(day)}
      style={[
        styles.day,
        day === koreanDay(choice.now) && { backgroundColor: palette.muted },
        isSelected && { backgroundColor: isPossible ? palette.brand : palette.danger },
      ]}
    >
      <Text
        variant={isPossible ? 'bodyStrong' : 'small'}
        ink={isSelected ? 'onBrand' : restingInk}
        style={!isPossible && styles.struck}
      >
        {date.day}
      </Text>
      {isLucky && (
        <View style={styles.underDay}>
          <LuckyMark ink={isSelected ? 'onBrand' : undefined} />
        </View>
      )}
    </Tappable>
  );
}

export function MonthGrid(choice: DayChoice): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceContext value={choice}>
      <Column gap="sm">
        <Calendar
          hideExtraDays
          initialDate={choice.selected ?? addDays(koreanDay(choice.now), 1)}
          theme={THEME}
          style={styles.calendar}
          customHeader={MonthHeader}
          dayComponent={DayCell}
        />
        <Row>
          <LuckyMark />
          <Text variant="smallStrong">{t('wizard.luckyDay')}</Text>
        </Row>
        <Text variant="small" ink="secondary">
          {t('wizard.busyDays')}
        </Text>
      </Column>
    </ChoiceContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { paddingBottom: space.xs },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
  mark: { width: 6, height: 6, borderRadius: corners.round },
  underDay: { position: 'absolute', bottom: space.xs },
  struck: { textDecorationLine: 'line-through' },
});
