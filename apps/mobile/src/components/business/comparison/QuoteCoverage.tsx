import { missingServices, services, type Quote, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Notice, Row, Text } from '@/components/ui';

type Props = { quote: Quote; wants: Service[] };

/** What the price buys, what it leaves out, and the partner's own words. */
export function QuoteCoverage({ quote, wants }: Props): ReactElement {
  const { t } = useTranslation();
  const missing = missingServices(wants, quote.includes);
  const named = (some: Service[]): string =>
    services
      .filter((service) => some.includes(service))
      .map((service) => t(`terms.service.${service}`))
      .join(', ');

  return (
    <>
      <Row align="flex-start">
        <Icon name="checkmark" ink="success" />
        <Text grow variant="small">
          {named(quote.includes) || t('quotes.transportOnly')}
        </Text>
      </Row>
      {quote.note ? (
        <Row align="flex-start">
          <Icon name="chatbox-ellipses-outline" ink="secondary" />
          <Text grow selectable variant="small" ink="secondary">
            {quote.note}
          </Text>
        </Row>
      ) : null}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={t('comparison.leavesOut', { services: named(missing) })}
          message={t('comparison.mayCostMore')}
        />
      )}
    </>
  );
}
