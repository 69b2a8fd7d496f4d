import { bilingual } from '../bilingual';

export const settings = bilingual({
  en: {
    title: 'Settings',
    signOut: 'Sign out',
  },
  ko: {
    title: '설정',
    signOut: '로그아웃',
  },
});
