import { bilingual } from '../bilingual';

export const operator = bilingual({
  en: {},
  ko: {},
});
