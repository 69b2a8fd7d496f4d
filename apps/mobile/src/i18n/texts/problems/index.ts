import { problems as serverProblems, type ProblemCode } from '@moving-quotes/core';

import type { ErrorCode } from '@/utils/apiError';

import { account } from './account';
import { address } from './address';
import { common } from './common';
import { market } from './market';
import { support } from './support';
import { upload } from './upload';
import { verification } from './verification';

const serverEnglish = Object.fromEntries(
  Object.entries(serverProblems).map(([code, [, message]]) => [code, message]),
) as Record<ProblemCode, string>;

const en: Record<ErrorCode, string> = {
  ...serverEnglish,
  timeout: 'The server is taking too long to answer.',
  unreachable: 'Could not reach the server. Check your connection.',
};

const ko: Record<ErrorCode, string> = {
  ...common,
  ...account,
  ...verification,
  ...address,
  ...market,
  ...support,
  ...upload,
  timeout: '서버 응답이 늦어지고 있어요.',
  unreachable: '서버에 연결하지 못했어요. 인터넷 연결을 확인해 주세요.',
};

export const problems = { en, ko };
