import { limits, vehicleTypes } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption, Card, QuantityStepper, Row, Segments } from '@/components/ui';
import type { QuoteForm } from '@/hooks/quoting/useQuoteValues';

/** Who and what comes to this job. */
export function CrewFields({ form: { control } }: { form: QuoteForm }): ReactElement {
  const { t } = useTranslation();
  const crew = useController({ control, name: 'crew' }).field;
  const trucks = useController({ control, name: 'trucks' }).field;
  return (
    <Card>
      <Row>
        <Caption variant="bodyStrong" title={t('quotes.crew')} detail={t('quotes.crewDetail')} />
        <QuantityStepper
          name={t('quotes.crew')}
          min={1}
          max={limits.crew}
          value={crew.value}
          onChange={crew.onChange}
        />
      </Row>
      <Row>
        <Caption variant="bodyStrong" title={t('quotes.trucks')} />
        <QuantityStepper
          name={t('quotes.trucks')}
          min={1}
          max={limits.trucks}
          value={trucks.value.count}
          onChange={(count) => trucks.onChange({ ...trucks.value, count })}
        />
      </Row>
      <Segments
        label={t('quotes.truckType')}
        options={vehicleTypes.map((value) => ({ value, label: t(`quotes.truckTypes.${value}`) }))}
        value={trucks.value.type}
        onChange={(type) => trucks.onChange({ ...trucks.value, type })}
      />
    </Card>
  );
}
