import type { MoveRequest, Quote, QuoteStatus } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';
import type { Tone } from '@/design-system';

const TONES: Record<QuoteStatus, Tone> = {
  submitted: 'brand',
  won: 'success',
  withdrawn: 'neutral',
  lost: 'neutral',
};

/** A won quote reads as its job does: Matched, then Completed. */
export function QuoteChip({
  quote,
  request,
}: {
  quote: Quote;
  request: MoveRequest;
}): ReactElement {
  const { t } = useTranslation();
  const label =
    quote.status === 'won'
      ? t(`terms.requestStatus.${request.status}`)
      : t(`terms.quoteStatus.${quote.status}`);
  return <StatusChip tone={TONES[quote.status]} label={label} />;
}
