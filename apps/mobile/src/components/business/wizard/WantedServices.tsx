import { services, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard, ChoiceChip, Column, Row, TitledGroup } from '@/components/ui';
import { planOf, servicePlans, withPlan } from '@/hooks/wizard/servicePlans';

type Props = { wants: Service[]; onChange: (wants: Service[]) => void };

export function WantedServices({ wants, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const toggle = (service: Service): void =>
    onChange(services.filter((other) => wants.includes(other) !== (other === service)));
  return (
    <TitledGroup title={t('requests.wants')} detail={t('wizard.wantsDetail')}>
      <Column gap="sm" role="radiogroup" aria-label={t('wizard.plan')}>
        {servicePlans.map((plan) => (
          <ChoiceCard
            key={plan}
            label={t(`wizard.plans.${plan}.name`)}
            detail={t(`wizard.plans.${plan}.detail`)}
            selected={planOf(wants) === plan}
            onSelect={() => onChange(withPlan(wants, plan))}
          />
        ))}
      </Column>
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
