import { bilingual } from '../bilingual';

export const requests = bilingual({
  en: {},
  ko: {},
});
