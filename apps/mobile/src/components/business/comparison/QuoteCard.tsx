import type { Appraisal, ReceivedQuote, Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  ClampedText,
  Column,
  Divider,
  IconLine,
  Row,
  StatusChip,
  Text,
  useIsLargeText,
} from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { ChooseButton } from './ChooseButton';
import { ExtraChargesLine } from './ExtraChargesLine';
import { MissingServicesLine } from './MissingServicesLine';
import { PriceGap } from './PriceGap';
import { QuoteHeader } from './QuoteHeader';

type Props = {
  quote: ReceivedQuote;
  wants: Service[];
  /** Given while there are rivals to weigh it against. */
  appraisal?: Appraisal;
  onChoose: (quote: ReceivedQuote) => void;
};

/** A quote that is still on offer: small enough for three to share a phone's screen. */
export function QuoteCard({ quote, wants, appraisal, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { crew, trucks, includes, note, outdated } = quote;
  const isBestDeal = appraisal?.isBestDeal;
  const gap = appraisal && !outdated && <PriceGap appraisal={appraisal} />;
  const facts = [
    crew && format.crew(crew),
    trucks && format.trucks(trucks),
    format.services(includes),
  ];
  const terms = (
    <>
      <ExtraChargesLine charges={quote.extraCharges} />
      <MissingServicesLine wants={wants} includes={includes} />
      <IconLine icon="cube-outline" text={facts.filter(Boolean).join(' · ')} />
    </>
  );
  const choose = !outdated && (
    <ChooseButton quote={quote} isRecommended={isBestDeal} onChoose={onChoose} />
  );

  return (
    <Card dense gap="sm" testID="quote-card" accent={isBestDeal ? 'success' : undefined}>
      {isBestDeal && (
        <Row wrap justify="space-between">
          <StatusChip tone="success" icon="ribbon" label={t('comparison.bestDeal')} />
          {gap}
        </Row>
      )}
      <QuoteHeader quote={quote}>{!isBestDeal && gap}</QuoteHeader>
      <Divider />
      <Column gap="xs">
        {/* Choose shares its lines with the note, or with the terms where there is none. */}
        {note ? terms : null}
        <Row align="flex-end">
          <Column grow gap="xs" style={styles.beside}>
            {note ? (
              <IconLine icon="chatbox-ellipses-outline">
                <ClampedText text={note} lines={2} />
              </IconLine>
            ) : (
              terms
            )}
          </Column>
          {!isLargeText && choose}
        </Row>
        {isLargeText && choose}
      </Column>
      {outdated && (
        <Unavailable label={t('terms.outdated')} reason={t('comparison.outdatedDetail')} />
      )}
    </Card>
  );
}

/** Why a quote cannot be chosen. */
function Unavailable({ label, reason }: { label: string; reason: string }): ReactElement {
  return (
    <Row wrap>
      <StatusChip label={label} />
      <Text variant="small" ink="secondary">
        {reason}
      </Text>
    </Row>
  );
}

export function LostQuoteCard({ quote }: { quote: ReceivedQuote }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card dense gap="sm" testID="quote-card">
      <QuoteHeader quote={quote} />
      {quote.lossReason && (
        <Unavailable
          label={t('terms.quoteStatus.lost')}
          reason={t(`terms.lossReason.${quote.lossReason}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ beside: { alignSelf: 'flex-start' } });
