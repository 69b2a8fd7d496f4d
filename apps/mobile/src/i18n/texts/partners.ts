import { bilingual } from '../bilingual';

export const partners = bilingual({
  en: {},
  ko: {},
});
