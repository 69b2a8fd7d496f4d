import { bilingual } from '../bilingual';

export const reviews = bilingual({
  en: {},
  ko: {},
});
