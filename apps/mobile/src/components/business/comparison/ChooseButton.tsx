import type { ReceivedQuote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

type Props = {
  quote: ReceivedQuote;
  isRecommended?: boolean;
  onChoose: (quote: ReceivedQuote) => void;
};

export function ChooseButton({ quote, isRecommended, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      needsNetwork
      variant={isRecommended ? 'primary' : 'secondary'}
      label={t('comparison.choose')}
      accessibilityLabel={t('comparison.chooseNamed', { name: quote.partner.businessName })}
      onPress={() => onChoose(quote)}
    />
  );
}
