import {
  appraise,
  formatRegistrationNumber,
  isAllIn,
  type MoveRequest,
  type ReceivedQuote,
  type Service,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  ConfirmationDialog,
  Divider,
  FactRow,
  IconLine,
  Notice,
  TapGuard,
  Text,
} from '@/components/ui';
import type { QuoteChoice } from '@/hooks/comparison/useQuoteChoice';
import { useFormat } from '@/i18n/useFormat';

import { ExtraChargesLine } from './ExtraChargesLine';
import { MissingServicesLine } from './MissingServicesLine';
import { QuoteNote, QuoteTermRows } from './QuoteTermRows';
import { TermChanges } from './TermChanges';

function mayChargeMore({ extraCharges }: ReceivedQuote): boolean {
  return extraCharges?.length !== 0;
}

type CaveatsProps = { quote: ReceivedQuote; quotes: ReceivedQuote[]; wants: Service[] };

/** Why this price may not be the last word, and the lowest one that is. */
function Caveats({ quote, quotes, wants }: CaveatsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const best = quotes.find(
    (other) => other.id !== quote.id && appraise(other, quotes, wants).isBestDeal,
  );
  return (
    <Notice tone="warning" title={t('comparison.mayCostMore')}>
      <Column gap="xs">
        <MissingServicesLine wants={wants} includes={quote.includes} />
        {mayChargeMore(quote) && <ExtraChargesLine charges={quote.extraCharges} />}
        {best && (
          <IconLine
            icon="ribbon"
            text={t('comparison.bestDealIs', {
              name: best.partner.businessName,
              price: format.won(best.priceKrw),
            })}
          />
        )}
      </Column>
    </Notice>
  );
}

type Props = { choice: QuoteChoice; request: MoveRequest; quotes: ReceivedQuote[] };

export function ChoiceDialog({ choice, request, quotes }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { quote, refused } = choice;
  const { wants, actions } = request;
  // Another device, or the deadline, may settle the request while the dialog is open.
  if (!quote || !actions.includes('choose')) return null;

  const { businessName, bizRegNo } = quote.partner;
  const offer = (
    <>
      <Column gap="xs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {businessName}
        </Text>
        <Text variant="figureLarge">{format.won(quote.priceKrw)}</Text>
      </Column>
      {refused ? <TermChanges before={refused} after={quote} /> : <Divider />}
    </>
  );

  return (
    <TapGuard watch={quote.revision}>
      <ConfirmationDialog
        visible
        title={t('comparison.chooseQuestion')}
        pinned={offer}
        confirmLabel={t(refused ? 'comparison.acceptChanged' : 'comparison.confirmChoice')}
        confirmDisabled={quote === refused}
        write={choice.write}
        onConfirm={choice.confirm}
        onCancel={choice.close}
      >
        {!isAllIn(quote, wants) && <Caveats quote={quote} quotes={quotes} wants={wants} />}
        <QuoteTermRows quote={quote} omit={mayChargeMore(quote) ? 'extraCharges' : undefined} />
        {refused?.note && refused.note !== quote.note ? (
          <QuoteNote label={t('comparison.earlierNote')} note={refused.note} />
        ) : null}
        <Divider />
        <FactRow label={t('requests.moveDate')} value={format.slot(request)} />
        <FactRow label={t('terms.target.bizRegNo')} value={formatRegistrationNumber(bizRegNo)} />
        <IconLine icon="eye-outline" text={t('comparison.reveals')} />
        <IconLine icon="document-text-outline" text={t('comparison.contract')} />
      </ConfirmationDialog>
    </TapGuard>
  );
}
