import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatsFor, type Formats } from './formats';

export function useFormat(): Formats {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  return useMemo(() => formatsFor(language, t), [language, t]);
}
