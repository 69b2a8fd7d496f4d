import { bilingual } from '../bilingual';

export const quotes = bilingual({
  en: {},
  ko: {},
});
