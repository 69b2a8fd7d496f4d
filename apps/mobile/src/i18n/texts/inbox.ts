import { bilingual } from '../bilingual';

export const inbox = bilingual({
  en: {
    title: 'Inbox',
    bellUnread: 'Inbox, with unread notices',
    new: 'New',
    empty: 'No notices yet',
    emptyDetail: 'News of your quotes and moves shows here.',
  },
  ko: {
    title: '알림함',
    bellUnread: '알림함, 읽지 않은 알림 있음',
    new: '새 알림',
    empty: '아직 받은 알림이 없어요',
    emptyDetail: '견적과 이사 소식이 오면 여기에 모아 드려요.',
  },
});
