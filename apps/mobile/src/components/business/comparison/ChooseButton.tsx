import type { ReceivedQuote } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

type Props = { quote: ReceivedQuote; onChoose: (quote: ReceivedQuote) => void };

export function ChooseButton({ quote, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      needsNetwork
      variant="secondary"
      label={t('comparison.choose')}
      accessibilityLabel={t('comparison.chooseNamed', { name: quote.partner.businessName })}
      onPress={() => onChoose(quote)}
    />
  );
}
