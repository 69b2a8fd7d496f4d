import { moveTypes, type MoveType } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceChip, Row, Sheet } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { spans, type FeedChoice } from '@/hooks/quoting/feedFilters';
import { useFormat } from '@/i18n/useFormat';

import { MoveCalendar } from '../wizard/MoveCalendar';

type Props = { choice: FeedChoice; served: MoveType[]; onChange: (choice: FeedChoice) => void };

export function FeedFilters({ choice, served, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [isPicking, setPicking] = useState(false);
  const { when, hideQuoted = false } = choice;

  function nameOf(dates: FeedChoice['when']): string {
    if (dates === undefined) return t('quotes.filters.anyDate');
    return typeof dates === 'number'
      ? t('quotes.filters.within', { days: dates })
      : format.day(dates);
  }

  function pick(dates: FeedChoice['when']): void {
    onChange({ ...choice, when: dates });
    setPicking(false);
  }

  return (
    <Row wrap role="group" aria-label={t('quotes.filters.label')}>
      <Button
        compact
        variant={when ? 'primary' : 'secondary'}
        icon="calendar-outline"
        label={when ? nameOf(when) : t('quotes.filters.date')}
        onPress={() => setPicking(true)}
      />
      {served.length > 1 &&
        moveTypes.map((moveType) => (
          <ChoiceChip
            key={moveType}
            label={t(`quotes.filters.moveType.${moveType}`)}
            selected={choice.moveType === moveType}
            onPress={() =>
              onChange({ ...choice, moveType: choice.moveType === moveType ? undefined : moveType })
            }
          />
        ))}
      <ChoiceChip
        label={t('quotes.filters.hideQuoted')}
        selected={hideQuoted}
        onPress={() => onChange({ ...choice, hideQuoted: !hideQuoted })}
      />
      <Sheet visible={isPicking} title={t('requests.moveDate')} onClose={() => setPicking(false)}>
        <Row wrap role="radiogroup" aria-label={t('requests.moveDate')}>
          {[undefined, ...spans].map((span) => (
            <ChoiceChip
              key={span ?? 0}
              role="radio"
              label={nameOf(span)}
              selected={when === span}
              onPress={() => pick(span)}
            />
          ))}
        </Row>
        <MoveCalendar
          selected={typeof when === 'string' ? when : undefined}
          now={now}
          onSelect={pick}
        />
      </Sheet>
    </Row>
  );
}
