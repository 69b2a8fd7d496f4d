import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { useAnnouncement } from './useAnnouncement';

type Props = { message?: string; onRetry: () => void };

export function ErrorView({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('common.loadFailed'));
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}
