import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ClockOffsetContext } from '@/contexts/clock';

import { formatsFor, type Formats } from './formats';

export function useFormat(): Formats {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  const offset = use(ClockOffsetContext);
  return useMemo(() => formatsFor(language, t, offset), [language, t, offset]);
}
