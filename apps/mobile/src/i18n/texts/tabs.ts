import { bilingual } from '../bilingual';

export const tabs = bilingual({
  en: {
    home: 'Home',
    settings: 'Settings',
    feed: 'Open requests',
    feedShort: 'Requests',
    jobs: 'My jobs',
    verification: 'Verification',
    queue: 'Queue',
    partners: 'Partners',
    reports: 'Reports',
    deletions: 'Deletions',
    inquiries: 'Inquiries',
  },
  ko: {
    home: '홈',
    settings: '설정',
    feed: '견적 요청',
    feedShort: '견적 요청',
    jobs: '내 견적',
    verification: '인증',
    queue: '심사',
    partners: '업체',
    reports: '신고',
    deletions: '탈퇴',
    inquiries: '문의',
  },
});
