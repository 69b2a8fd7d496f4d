import type { Job } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, IconTile, Row, Tappable, Text } from '@/components/ui';
import { tones } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { PhoneActions } from '../contact/PhoneActions';
import { CompleteButton } from './CompleteButton';
import { lossText, quoteStyle } from './quoteStyle';
import { RouteLines } from './RouteLines';

/** One of a mover's quotes. A booked job also holds what its day needs: the streets and the phone. */
export function JobCard({ job, onPress }: { job: Job; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { request } = job;
  const { label, tone, icon } = quoteStyle(job, request, t);
  const customer = request.status === 'matched' ? request.customer : undefined;
  const loss = lossText(job, request, t);
  const slot = t(`terms.timeSlot.${request.timeSlot}`);

  return (
    <Card testID={`job-${request.id}`} accent={customer && 'success'}>
      <Tappable onPress={() => onPress()}>
        <Column>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Column grow gap="none">
              <Row wrap gap="xs" justify="space-between">
                <Text variant="bodyStrong" ink={tones[tone].ink}>
                  {label}
                </Text>
                <Text variant="figure">{format.won(job.priceKrw)}</Text>
              </Row>
              <Text variant="small">{customer ? slot : `${slot} · ${format.route(request)}`}</Text>
              {loss ? (
                <Text variant="small" ink="secondary">
                  {loss}
                </Text>
              ) : null}
            </Column>
          </Row>
          {customer && <RouteLines request={request} />}
        </Column>
      </Tappable>
      {customer && (
        <Column gap="xs" testID="customer-contact">
          <Divider />
          <Text variant="smallStrong">{t('quotes.customer', { name: customer.displayName })}</Text>
          <PhoneActions showsNumber variant="secondary" phone={customer.phone} />
        </Column>
      )}
      {request.actions.includes('complete') && <CompleteButton request={request} />}
    </Card>
  );
}
