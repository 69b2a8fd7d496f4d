import { useTranslation } from 'react-i18next';

import { isErrorCode } from '@/utils/apiError';

/** Turns a problem code, such as a form error's message, into words. No code gives no words. */
export function useProblemText(): (code: string | null | undefined) => string | undefined {
  const { t } = useTranslation();
  return (code) => (code ? t(`problems.${isErrorCode(code) ? code : 'invalid'}`) : undefined);
}
