import { useTranslation } from 'react-i18next';

import { useRecheckPartnerMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useWrite, type Write } from '../forms/useWrite';

/** Confirms that the business of this name is still active. Sending it twice does no harm. */
export function useRecheck(name: string): Write<{ id: string; body: Record<string, never> }> {
  const { t } = useTranslation();
  return useWrite(useRecheckPartnerMutation(), {
    onDone: () => showToast({ tone: 'success', message: t('operator.recheck.done', { name }) }),
  });
}
