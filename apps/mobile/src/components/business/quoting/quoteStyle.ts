import type { MoveRequest, Quote } from '@moving-quotes/core';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

import { requestStyle } from '../request/requestStyle';

type QuoteStyle = { label: string; tone: Tone; icon: IconName };

/** Where a mover's own quote stands. One that was chosen reads as its job does. */
export function quoteStyle(quote: Quote, request: MoveRequest, t: TFunction): QuoteStyle {
  if (quote.id === request.chosenQuoteId)
    return { ...requestStyle[request.status], label: t(`terms.requestStatus.${request.status}`) };
  const label = t(`terms.quoteStatus.${quote.status}`);
  if (quote.status !== 'submitted') return { label, tone: 'neutral', icon: 'remove-circle' };
  return quote.outdated
    ? { label: t('quotes.needsConfirming'), tone: 'warning', icon: 'alert-circle' }
    : { label, tone: 'brand', icon: 'paper-plane' };
}

/** Why a quote came to nothing, and who ended the move. */
export function lossText(
  { lossReason }: Quote,
  { cancelReason }: MoveRequest,
  t: TFunction,
): string | undefined {
  if (lossReason === 'request_cancelled' && cancelReason)
    return t(`terms.cancelReason.${cancelReason}`);
  return lossReason ? t(`terms.lossReason.${lossReason}`) : undefined;
}
