import { bilingual } from '../bilingual';

export const wizard = bilingual({
  en: {},
  ko: {},
});
