import { bilingual } from '../bilingual';

export const settings = bilingual({
  en: {
    title: 'Settings',
    profile: 'Profile',
    notifications: 'Notifications',
    toggle: {
      quotes: 'New and changed quotes',
      requests: 'New requests in my area',
      status: 'Status changes',
    },
    pushTitle: 'Hear the news right away',
    pushDetail: 'Quotes and decisions come while the app is closed. Notifications tell you when.',
    pushAccept: 'Turn on notifications',
    appearance: 'Appearance',
    language: 'Language',
    option: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
      ko: '한국어',
      en: 'English',
    },
    signOut: 'Sign out',
    delete: 'Delete my account',
    deleteQuestion: 'Delete your account?',
    deleteDetail:
      'Open and matched moves are cancelled and quotes are withdrawn at once. Your personal data is erased within {{days}} days. Reviews stay, from “Former user”. This cannot be undone.',
    deleted: 'Your account was deleted.',
  },
  ko: {
    title: '설정',
    profile: '프로필',
    notifications: '알림',
    toggle: {
      quotes: '견적 도착·변경',
      requests: '서비스 지역의 새 요청',
      status: '진행 상황',
    },
    pushTitle: '소식을 바로 받아 보세요',
    pushDetail: '앱을 닫아 두어도 새 견적과 결과를 바로 알려 드려요.',
    pushAccept: '알림 켜기',
    appearance: '화면 모드',
    language: '언어',
    option: {
      system: '기기 설정',
      light: '라이트',
      dark: '다크',
      ko: '한국어',
      en: 'English',
    },
    signOut: '로그아웃',
    delete: '회원 탈퇴',
    deleteQuestion: '정말 탈퇴할까요?',
    deleteDetail:
      '진행 중인 이사와 보낸 견적은 바로 취소돼요. 개인정보는 {{days}}일 안에 지워지고, 후기는 ‘탈퇴한 사용자’의 글로 남아요. 되돌릴 수 없어요.',
    deleted: '탈퇴했어요. 그동안 이용해 주셔서 감사해요.',
  },
});
