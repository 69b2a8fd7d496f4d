import { services, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip, Row, TitledGroup } from '@/components/ui';

type Props = { wants: Service[]; onChange: (wants: Service[]) => void };

export function WantedServices({ wants, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const toggle = (service: Service): void =>
    onChange(services.filter((other) => wants.includes(other) !== (other === service)));
  return (
    <TitledGroup title={t('requests.wants')} detail={t('wizard.wantsDetail')}>
      <Row wrap>
        {services.map((service) => (
          <ChoiceChip
            key={service}
            label={t(`terms.service.${service}`)}
            selected={wants.includes(service)}
            onPress={() => toggle(service)}
          />
        ))}
      </Row>
    </TitledGroup>
  );
}
