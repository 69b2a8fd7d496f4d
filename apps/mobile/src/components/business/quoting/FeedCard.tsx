import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui';

import { RequestCard } from '../request/RequestCard';
import { QuoteChip } from './QuoteChip';

export function FeedCard({
  request,
  onPress,
}: {
  request: MoveRequest;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { myQuote, regionFit } = request;
  const chips = myQuote ? (
    <QuoteChip quote={myQuote} request={request} />
  ) : (
    <StatusChip
      icon="navigate"
      tone={regionFit === 1 ? 'success' : 'neutral'}
      label={t(regionFit === 1 ? 'quotes.bothEnds' : 'quotes.oneEnd')}
    />
  );
  return <RequestCard request={request} chips={chips} onPress={onPress} />;
}
