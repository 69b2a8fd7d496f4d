import { addDays, koreanDay, moveDateProblem, type Day, type Instant } from '@moving-quotes/core';
import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
// The package's index would bring its agenda and timeline along.
import Calendar from 'react-native-calendars/src/calendar';

import { Column, IconButton, Row, Tappable, Text } from '@/components/ui';
import { corners, space, usePalette } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

type Props = { selected?: Day; now: Instant; onSelect: (day: Day) => void };

/** The calendar would tell "today" by the device's clock and zone, so the days ask here. */
const ChoiceContext = createContext<Props | null>(null);

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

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
          .map((weekday) => (
            <Text key={weekday} grow variant="tinyStrong" ink="secondary" align="center">
              {weekday}
            </Text>
          ))}
      </Row>
    </Column>
  );
}

/** A day that is not possible can still be picked, so that the step can say why. */
function DayCell({ date }: { date?: { dateString: Day; day: number } }): ReactElement | null {
  const palette = usePalette();
  const format = useFormat();
  const choice = use(ChoiceContext);
  if (!date || !choice) return null;

  const day = date.dateString;
  const isSelected = day === choice.selected;
  const isPossible = !moveDateProblem(day, choice.now);
  const restingInk = isPossible ? 'text' : 'secondary';
  return (
    <Tappable
      testID={`day-${day}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={format.day(day)}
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
    </Tappable>
  );
}

export function MoveCalendar(choice: Props): ReactElement {
  return (
    <ChoiceContext value={choice}>
      <Calendar
        hideExtraDays
        initialDate={choice.selected ?? addDays(koreanDay(choice.now), 1)}
        theme={THEME}
        style={styles.calendar}
        customHeader={MonthHeader}
        dayComponent={DayCell}
      />
    </ChoiceContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { paddingBottom: space.xs },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
  struck: { textDecorationLine: 'line-through' },
});
