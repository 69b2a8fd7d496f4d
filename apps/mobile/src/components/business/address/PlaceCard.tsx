import type { Outline, Place } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconLine, ItemRow, Row } from '@/components/ui';
import { hasStreet, isPinned } from '@/hooks/address/stopChanges';

import { DistrictSketch } from './DistrictSketch';

type Props = { place: Place; outlines?: Outline[]; onChange: () => void };

/** The chosen place, and how much of it is really known. */
export function PlaceCard({ place, outlines, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isWhole = hasStreet(place);
  return (
    <Card accent={isWhole ? undefined : 'warning'}>
      <Row gap="md">
        <DistrictSketch place={place} outlines={outlines} />
        <Column grow>
          <ItemRow
            title={place.label}
            detail={t(isWhole ? 'address.change' : 'address.addStreet')}
            onPress={onChange}
          />
        </Column>
      </Row>
      {place.kind === 'address' && (
        <IconLine icon="checkmark-circle" ink="success" text={t('address.confirmed')} />
      )}
      {!isPinned(place) && (
        <IconLine icon="information-circle-outline" text={t('address.districtOnly')} />
      )}
    </Card>
  );
}
