import { moveTypes, vehicleTypes, type Page, type Region } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryView, type QueryState } from '@/components/layout';
import { Button, CheckRow, ChoiceChip, Row } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';
import type { ApplicationValues } from '@/hooks/verification/applicationForm';
import { toggled } from '@/utils/toggled';

import { FieldGroup, type FaultOf } from './FieldGroup';
import { RegionPicker } from './RegionPicker';

type ServiceValues = Pick<ApplicationValues, 'vehicleType' | 'moveTypes' | 'regions'>;

type Props = { regions: QueryState<Page<Region>>; faultOf?: FaultOf };

export function ServiceFields({ regions, faultOf }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const { control } = useFormContext<ServiceValues>();
  const vehicle = useController({ control, name: 'vehicleType' }).field;
  const moves = useController({ control, name: 'moveTypes' }).field;
  const served = useController({ control, name: 'regions' }).field;

  return (
    <>
      <FieldGroup role="radiogroup" name="vehicleType" faultOf={faultOf}>
        <Row wrap>
          {vehicleTypes.map((type) => (
            <ChoiceChip
              key={type}
              role="radio"
              label={t(`terms.vehicleType.${type}`)}
              selected={vehicle.value === type}
              onPress={() => vehicle.onChange(type)}
            />
          ))}
        </Row>
      </FieldGroup>

      <FieldGroup name="moveTypes" faultOf={faultOf}>
        {moveTypes.map((type) => (
          <CheckRow
            key={type}
            label={t(`terms.moveType.${type}`)}
            detail={t(`verification.moveType.${type}`)}
            checked={moves.value.includes(type)}
            onChange={() => moves.onChange(toggled(moves.value, type))}
          />
        ))}
      </FieldGroup>

      <FieldGroup name="regions" faultOf={faultOf}>
        <QueryView query={regions}>
          {({ items }) => (
            <>
              <Row wrap>
                {items
                  .filter(({ code }) => served.value.includes(code))
                  .map((region) => (
                    <ChoiceChip
                      key={region.code}
                      selected
                      icon="close"
                      label={format.region(region)}
                      onPress={() => served.onChange(toggled(served.value, region.code))}
                    />
                  ))}
              </Row>
              <Button
                variant="secondary"
                icon="map-outline"
                label={t('verification.regions.choose')}
                onPress={() => setPicking(true)}
              />
              {picking && (
                <RegionPicker
                  regions={items}
                  chosen={served.value}
                  onChange={served.onChange}
                  onClose={() => setPicking(false)}
                />
              )}
            </>
          )}
        </QueryView>
      </FieldGroup>
    </>
  );
}
