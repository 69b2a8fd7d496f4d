import { bilingual } from '../bilingual';

export const support = bilingual({
  en: {},
  ko: {},
});
