import { pattern, TIE } from './pattern';

const WORD_START = String.raw`(?<![\w.+-])`;
const DOT = String.raw`(?:\.| \. | ?(?:닷|점|쩜|\(dot\)|\[dot\]) ?| dot )`;
const ENDING = '(?:(?:com|net|org|kr|co|me|io|ly|gl|gg|app|link|site|shop|xyz)(?![a-z])|컴|넷)';
const HOST = String.raw`[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}${DOT}${ENDING}`;
// Hangul belongs to a link only where a part of its path begins; elsewhere it is the next word.
const REST = '(?:[/=][가-힣]+|[!-~])*(?<![.,!?)])';

const AT = String.raw` ?(?:@|골뱅이|앳|\(at\)|\[at\]) ?`;
const PROVIDER = `(?:네이버|지메일|다음|한메일|네이트|카카오|naver|gmail|daum|hanmail|nate)(?:${DOT}${ENDING})?`;

const HANDLE = String.raw`(?=[\d._-]{0,20}[a-z])\w[\w.-]{1,30}\w`;
/** No English word looks like this. */
const ODD_HANDLE = String.raw`(?=[a-z]{0,30}[\d_]|[a-z]{1,30}\.[a-z])${HANDLE}`;
/** Names that can mean nothing else, unlike `라인` or the `텔레` of `텔레비전`. */
const SURE_MESSENGER =
  '[카까]톡|카카오톡|ㅋ[ㅌ톡]|옾[챗톡]|오픈 ?(?:채팅|톡)|텔레그램|인스타(?:그램)?|인별|디엠|위챗';
const MESSENGER = `${SURE_MESSENGER}|카카오|텔레|(?<![가-힣])(?:라인|톡)`;
const ENGLISH_MESSENGER =
  '(?<![a-z])(?:kakao(?: ?talk)?|katalk|line|telegram|insta(?:gram)?|wechat)';
/** `00ㄷ` is how `ㅇㅇㄷ` folds. */
const ID = '(?:아이?디|00ㄷ|계정|(?<![a-z])id(?![a-z]))';

export const online = [
  pattern('link', String.raw`(?:https?://|www\.)${REST}`),
  pattern(
    'mail',
    String.raw`${WORD_START}[\w.+-]{1,64}(?:${AT}(?:${HOST}|${PROVIDER})| at ${HOST})`,
  ),
  pattern('mail', `(메일(?: ?주소)?${TIE})${ODD_HANDLE}(?![\\w.@-])`),
  pattern('link', `${WORD_START}${HOST}(?:[/?]${REST})?`),
  pattern('link', String.raw`${WORD_START}[a-z\d.-]{1,63}\.[a-z]{2,6}/(?=\w)${REST}`),
];

export const messengers = [
  pattern('messenger', `((?:${MESSENGER}|${ENGLISH_MESSENGER}) ?${ID}${TIE})@?${HANDLE}`),
  pattern(
    'messenger',
    `((?:${MESSENGER}|아이?디)(?:으?로)?(?: ?(?:주세요|연락|추가|친추)){0,2}${TIE})@?${HANDLE}`,
  ),
  pattern('messenger', `((?:${ENGLISH_MESSENGER}|${ID}) ?: ?)@?${HANDLE}`),
  pattern('messenger', `((?:${ENGLISH_MESSENGER}|${ID})(?![a-z])${TIE})@?${ODD_HANDLE}`),
  pattern('messenger', `((?:${SURE_MESSENGER}|아이디)[가-힣ㄱ-ㅎ ~!:]{1,14})@?${ODD_HANDLE}`),
  pattern('messenger', `${WORD_START}@?${ODD_HANDLE}(?=(?: ?으?로)? ?(?:${MESSENGER}))`),
  pattern('messenger', `${WORD_START}@${HANDLE}`),
];
