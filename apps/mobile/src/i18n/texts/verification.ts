import { bilingual } from '../bilingual';

export const verification = bilingual({
  en: {},
  ko: {},
});
