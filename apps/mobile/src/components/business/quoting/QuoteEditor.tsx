import { itemCount, type MoveRequest, type Quote, type VehicleType } from '@moving-quotes/core';
import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/layout';
import { Button, ItemRow, Notice, Sheet, TapGuard } from '@/components/ui';
import { useQuoteEditor } from '@/hooks/quoting/useQuoteEditor';
import { useWithdrawQuote } from '@/hooks/quoting/useQuoteWrites';
import { useFormat } from '@/i18n/useFormat';

import { MoveSummary } from '../request/MoveSummary';
import { MoveChanges } from './MoveChanges';
import { QuoteFields } from './QuoteFields';
import { SameDayNotice } from './SameDayNotice';
import { TermsLine } from './TermsLine';
import { WithdrawButton } from './WithdrawButton';

function SavedMeanwhile({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const price = useFormat().won(quote.priceKrw);
  const message =
    quote.status === 'submitted'
      ? t('quotes.savedMeanwhile', { price })
      : t('problems.quote_withdrawn');
  return <Notice tone="warning" message={message} />;
}

type Props = { request: MoveRequest; vehicleType: VehicleType; back: Href };

export function QuoteEditor({ request, vehicleType, back }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leave = (): void => goBack(back);
  const editor = useQuoteEditor(request, vehicleType, leave);
  const withdrawal = useWithdrawQuote(request.myQuote, leave);
  const { form, liveQuote, savedMeanwhile, refusal } = editor;
  const [showsMove, setShowsMove] = useState(false);

  const facts = [
    format.day(request.moveDate),
    t('requests.items', { count: itemCount(request.items) }),
    format.distance(request),
  ];

  function closeMove(): void {
    editor.markMoveSeen();
    setShowsMove(false);
  }

  const footer = editor.isMoveUnseen ? (
    <>
      <Notice tone="warning" message={t('problems.request_changed')} />
      <Button label={t('quotes.seeChangedMove')} onPress={() => setShowsMove(true)} />
    </>
  ) : (
    <TapGuard watch={`${request.myQuote?.revision}/${showsMove}`}>
      {refusal && <Notice tone="warning" message={t(`problems.${refusal}`)} />}
      {savedMeanwhile && <SavedMeanwhile quote={savedMeanwhile} />}
      <TermsLine form={form} />
      <Button
        label={t(liveQuote ? 'quotes.save' : 'quotes.send')}
        write={editor.write}
        onPress={editor.send}
      />
    </TapGuard>
  );

  return (
    <Screen title={t('quotes.formTitle')} back={back} footer={footer}>
      <ItemRow
        icon="cube"
        title={format.route(request)}
        detail={facts.join(' · ')}
        onPress={() => setShowsMove(true)}
      />
      <SameDayNotice request={request} />
      <MoveChanges request={request} />
      <QuoteFields form={form} wants={request.wants} focusesPrice={editor.needsOnlyPrice} />
      {liveQuote && <WithdrawButton {...withdrawal} />}
      <Sheet
        visible={showsMove}
        title={t('quotes.request')}
        onClose={closeMove}
        footer={<Button label={t('quotes.backToQuote')} onPress={closeMove} />}
      >
        <MoveChanges request={request} />
        <MoveSummary move={request} />
      </Sheet>
    </Screen>
  );
}
