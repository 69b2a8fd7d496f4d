import {
  itemCount,
  type Address,
  type Distance,
  type NewRequest,
  type NewItem,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Divider,
  FactRow,
  Icon,
  PhotoTile,
  Row,
  StatusChip,
  Text,
  TitledGroup,
} from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { CatalogIcon } from './CatalogIcon';
import { streetOf } from './streetOf';

type Place = Omit<Address, 'truckAccess'> & Pick<NewRequest['origin'], 'truckAccess'>;

/** A posted request, or one about to be posted, whose distance may not be known yet. */
export type Move = Omit<NewRequest, 'origin' | 'destination'> &
  Record<'origin' | 'destination', Place> &
  Partial<Distance>;

function Stop({ end, address }: { end: 'origin' | 'destination'; address: Place }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md">
      <Icon name={end === 'origin' ? 'ellipse-outline' : 'location'} ink="brand" />
      <Column grow gap="none">
        <Text variant="tiny" ink="secondary">
          {t(`requests.${end}`)}
        </Text>
        <Text selectable variant="bodyStrong">
          {streetOf(address) || format.region(address)}
        </Text>
        <Text variant="small" ink="secondary">
          {format.access(address)}
        </Text>
      </Column>
    </Row>
  );
}

function Item({ catalogId, qty, note, size }: NewItem): ReactElement {
  const format = useFormat();
  return (
    <Row gap="md">
      <CatalogIcon id={catalogId} />
      <Column grow gap="none">
        <Text>
          {[format.item(catalogId), size && format.size(size)].filter(Boolean).join(' · ')}
        </Text>
        {note ? (
          <Text variant="small" ink="secondary">
            {note}
          </Text>
        ) : null}
      </Column>
      <Text variant="figureSmall">× {qty}</Text>
    </Row>
  );
}

/** Everything about a move that its reader was given. A masked address shows as its district. */
export function MoveSummary({ move }: { move: Move }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    distanceKm,
    approx = false,
    distanceRangeKm = null,
    crossesSea = false,
    note,
    items,
    wants,
    photoUrls,
  } = move;

  return (
    <Column gap="xl">
      <Card>
        <Stop end="origin" address={move.origin} />
        <Stop end="destination" address={move.destination} />
        <Divider />
        <FactRow label={t('requests.moveDate')} value={format.slot(move)} />
        <FactRow label={t('requests.moveType')} value={format.moveType(move)} />
        {distanceKm !== undefined && (
          <FactRow
            label={t('requests.distance')}
            value={format.distance({ distanceKm, approx, distanceRangeKm, crossesSea })}
          >
            {distanceRangeKm && (
              <Text variant="tiny" ink="secondary" align="right">
                {t('requests.whyRange')}
              </Text>
            )}
          </FactRow>
        )}
      </Card>

      <TitledGroup
        title={t('requests.belongings')}
        detail={t('requests.items', { count: itemCount(items) })}
      >
        <Card>
          {items.map((item, line) => (
            <Item key={line} {...item} />
          ))}
        </Card>
      </TitledGroup>

      {wants.length > 0 && (
        <TitledGroup title={t('requests.wants')}>
          <Row wrap>
            {wants.map((service) => (
              <StatusChip key={service} tone="brand" label={t(`terms.service.${service}`)} />
            ))}
          </Row>
        </TitledGroup>
      )}

      {note ? (
        <TitledGroup title={t('requests.note')}>
          <Card muted>
            <Text selectable>{note}</Text>
          </Card>
        </TitledGroup>
      ) : null}

      {photoUrls.length > 0 && (
        <TitledGroup title={t('requests.photos')}>
          <Row wrap>
            {photoUrls.map((url, index) => (
              <PhotoTile key={url} url={url} label={t('requests.photo', { number: index + 1 })} />
            ))}
          </Row>
        </TitledGroup>
      )}
    </Column>
  );
}
