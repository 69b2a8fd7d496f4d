import { market } from './market';
import { verification } from './verification';

export const terms = {
  en: { ...market.en, ...verification.en },
  ko: { ...market.ko, ...verification.ko },
};
