import { koreanDay, type MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Timeline, TitledGroup, type TimelineEntry } from '@/components/ui';
import { useNow } from '@/contexts/clock';
import { useFormat } from '@/i18n/useFormat';

export function RequestTimeline({ request }: { request: MoveRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = koreanDay(useNow());
  const { status, quoteDeadline, moveDate, completedAt, chosenQuoteId } = request;
  const deadline = format.dateTime(quoteDeadline);

  const posted = {
    title: t('comparison.timeline.posted'),
    when: format.dateTime(request.createdAt),
  };
  const booked = { title: t('comparison.timeline.booked') };
  const moving = { title: t('comparison.timeline.moving'), when: format.slot(request) };
  const completed = {
    title: t('comparison.timeline.completed'),
    when: completedAt && format.dateTime(completedAt),
  };
  const ended = { icon: 'close-circle', tone: 'neutral' } as const;
  const ahead = (...entries: TimelineEntry[]): TimelineEntry[] =>
    entries.map((entry) => ({ ...entry, upcoming: true }));

  const since: Record<typeof status, TimelineEntry[]> = {
    open: [
      {
        title: t('comparison.timeline.quoting'),
        when: t('comparison.timeline.until', { deadline }),
        current: true,
      },
      ...ahead(booked, moving),
    ],
    matched: [
      booked,
      { ...moving, current: today >= moveDate, upcoming: today < moveDate },
      ...ahead(completed),
    ],
    completed: [booked, { ...moving, upcoming: today < moveDate }, completed],
    cancelled: [
      ...(chosenQuoteId ? [booked] : []),
      { ...ended, title: t('comparison.timeline.cancelled') },
    ],
    expired: [{ ...ended, title: t('comparison.timeline.expired'), when: deadline }],
  };

  return (
    <TitledGroup title={t('comparison.timeline.title')}>
      <Card testID="timeline">
        <Timeline entries={[posted, ...since[status]]} />
      </Card>
    </TitledGroup>
  );
}
