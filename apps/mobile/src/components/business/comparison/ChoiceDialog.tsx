import { formatRegistrationNumber, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Caption,
  Card,
  ConfirmationDialog,
  Divider,
  Icon,
  Notice,
  Row,
  Text,
  type IconName,
} from '@/components/ui';
import type { QuoteChoice } from '@/hooks/comparison/useQuoteChoice';
import { useFormat } from '@/i18n/useFormat';

import { QuoteCoverage } from './QuoteCoverage';

function Consequence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} ink="secondary" />
      <Text grow variant="small" ink="secondary">
        {text}
      </Text>
    </Row>
  );
}

type Props = { choice: QuoteChoice; wants: Service[] };

export function ChoiceDialog({ choice, wants }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { quote, refused } = choice;
  if (!quote) return null;

  const { businessName, bizRegNo } = quote.partner;
  const priceChange =
    refused && refused.priceKrw !== quote.priceKrw
      ? t('comparison.earlierPrice', { price: format.won(refused.priceKrw) })
      : undefined;

  return (
    <ConfirmationDialog
      visible
      title={t('comparison.chooseQuestion')}
      confirmLabel={t(refused ? 'comparison.acceptChanged' : 'comparison.choose')}
      write={choice.write}
      onConfirm={choice.confirm}
      onCancel={choice.close}
    >
      {refused && (
        <Notice tone="danger" title={t('problems.quote_changed')} message={priceChange} />
      )}
      <Card gap="sm">
        <Row>
          <Caption
            variant="bodyStrong"
            title={businessName}
            detail={`${t('terms.target.bizRegNo')} ${formatRegistrationNumber(bizRegNo)}`}
          />
        </Row>
        <Text variant="figureLarge">{format.won(quote.priceKrw)}</Text>
        <Divider />
        <QuoteCoverage quote={quote} wants={wants} />
      </Card>
      <Consequence icon="eye-outline" text={t('comparison.reveals')} />
      <Consequence icon="document-text-outline" text={t('comparison.contract')} />
    </ConfirmationDialog>
  );
}
