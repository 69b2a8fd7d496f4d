import type { MoveRequest, RequestField } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FactRow, Text } from '@/components/ui';
import { itemChanges, type ItemChange } from '@/hooks/quoting/itemChanges';
import { useFormat } from '@/i18n/useFormat';

/** What the customer has changed since the mover's quote, each part as it now stands. */
export function MoveChanges({ request }: { request: MoveRequest }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const before = request.changesSinceQuote;
  if (!before) return null;

  function describe({ catalogId, was, now, newSizes }: ItemChange): string {
    const name = [format.item(catalogId), ...newSizes.map(format.size)].join(' · ');
    if (was === now) return t('quotes.changes.resized', { name });
    if (now === 0) return t('quotes.changes.dropped', { name });
    return t(was === 0 ? 'quotes.changes.added' : 'quotes.changes.recounted', { name, was, now });
  }

  const { origin, destination, wants, homeSizePyeong } = request;
  const values: Record<RequestField, string | undefined> = {
    moveType: t(`terms.moveType.${request.moveType}`),
    origin: `${format.region(origin)}\n${format.access(origin)}`,
    destination: `${format.region(destination)}\n${format.access(destination)}`,
    moveDate: `${format.day(before.moveDate)} → ${format.day(request.moveDate)}`,
    timeSlot: t(`terms.timeSlot.${request.timeSlot}`),
    items:
      itemChanges(before.items, request.items).map(describe).join('\n') ||
      t('quotes.changes.itemDetails'),
    photoUrls: t('quotes.changes.photoCount', { count: request.photoUrls.length }),
    wants: wants.length > 0 ? format.services(wants) : undefined,
    note: request.note ?? undefined,
    homeSizePyeong: homeSizePyeong ? format.homeSize(homeSizePyeong) : undefined,
  };

  return (
    <Card accent="warning" gap="sm" testID="move-changes">
      <Text role="heading" aria-level={2} variant="bodyStrong" ink="warning">
        {t('quotes.changes.title')}
      </Text>
      <Text variant="small">{t('quotes.changes.detail')}</Text>
      {before.fields.map((field) => (
        <FactRow
          key={field}
          label={t(`quotes.changes.fields.${field}`)}
          value={values[field] || t('quotes.changes.removed')}
        />
      ))}
    </Card>
  );
}
