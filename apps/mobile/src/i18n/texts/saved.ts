import { bilingual } from '../bilingual';

/** What the app says of data that it holds, or lacks, while the server cannot be reached. */
export const saved = bilingual({
  en: {
    behind: 'Not up to date',
    behindDetail: 'Still trying to refresh.',
    missing: 'Not saved on this device',
    missingDetail: 'It will load once you are back online.',
  },
  ko: {
    behind: '최신 정보가 아니에요',
    behindDetail: '다시 불러오는 중이에요.',
    missing: '저장된 내용이 없어요',
    missingDetail: '인터넷에 연결되면 바로 보여 드려요.',
  },
});
