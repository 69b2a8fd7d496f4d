import type { MoveRequest } from '@moving-quotes/core';
import { Redirect, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteFields, quoteFormSchema } from '@/components/business/quoting/QuoteFields';
import { goBack, MissingData, Screen, shownData } from '@/components/layout';
import { ConfirmButton, Button, Intro } from '@/components/ui';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useWrite } from '@/hooks/forms/useWrite';
import { useFormat } from '@/i18n/useFormat';
import { useGetRequestQuery, useSubmitQuoteMutation, useUpdateQuoteMutation } from '@/store';
import { showToast } from '@/utils/toast';

function QuoteEditor({ request, back }: { request: MoveRequest; back: Href }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { myQuote, wants } = request;
  const liveQuote = myQuote?.status === 'submitted' ? myQuote : undefined;
  const form = useSchemaForm(quoteFormSchema, {
    defaultValues: {
      priceKrw: myQuote?.priceKrw.toLocaleString('en-US') ?? '',
      includes: myQuote?.includes ?? wants,
      note: myQuote?.note ?? '',
    },
  });

  const leaveWith = (message: string) => (): void => {
    showToast({ tone: 'success', message });
    goBack(back);
  };
  const submit = useWrite(useSubmitQuoteMutation(), { form, onDone: leaveWith(t('quotes.sent')) });
  const edit = useWrite(useUpdateQuoteMutation(), { form, onDone: leaveWith(t('quotes.saved')) });
  const withdraw = useWrite(useUpdateQuoteMutation(), { onDone: leaveWith(t('quotes.withdrawn')) });
  const send = form.handleSubmit((body) =>
    liveQuote ? edit.run({ id: liveQuote.id, body }) : submit.run({ id: request.id, body }),
  );

  return (
    <Screen
      title={t('quotes.yours')}
      back={back}
      footer={
        <Button
          label={t(liveQuote ? 'quotes.save' : 'quotes.send')}
          write={liveQuote ? edit : submit}
          onPress={send}
        />
      }
    >
      <Intro
        title={t('quotes.lead')}
        detail={`${format.region(request.origin)} → ${format.region(request.destination)}\n${format.day(request.moveDate)} · ${format.distance(request)}`}
      />
      <QuoteFields control={form.control} wants={wants} />
      {liveQuote && (
        <ConfirmButton
          destructive
          variant="plainDanger"
          label={t('quotes.withdraw')}
          question={t('quotes.withdrawQuestion')}
          message={t('quotes.withdrawDetail')}
write={withdraw} onConfirm={() => withdraw.run({ id: liveQuote.id, body: { status: 'withdrawn' } })}
        />
      )}
    </Screen>
  );
}

export default function QuoteForm(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequestQuery({ id });
  const request = shownData(query);
  const back: Href = `/partner/requests/${id}`;

  if (!request) {
    return (
      <Screen title={t('quotes.yours')} back={back}>
        <MissingData query={query} />
      </Screen>
    );
  }
  // The request view says why quoting is closed.
  const mayQuote = request.actions.includes('quote') || request.actions.includes('editQuote');
  return mayQuote ? <QuoteEditor request={request} back={back} /> : <Redirect href={back} />;
}
