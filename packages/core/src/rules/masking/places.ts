import { CLAIMED, DIGIT, NO_MEASURE, pattern, TIE } from './pattern';

// 로 also means "by" or "as", and 동 ends many words, so these are no names of places.
const NO_ROAD = [
  '(?:으|[가세따새바주프난통별]|이사|용달|별도|정도|참고|실제|최소|[최침그]대|사이즈|크기|세트|박스|진입|터|차)로',
  '(?:골목|오르막|내리막|언덕|비탈|계단)길',
].join('|');
const NO_DISTRICT = '[이자수전작운공냉진연변활]동';

const NUMBER = String.raw`\d{1,4}(?:-\d{1,4})?`;
const HOUSE = `${NUMBER}(?: ?번지|${NO_MEASURE})`;
const ROAD = String.raw`[가-힣]{1,10}\d{0,2}[로길](?<!${NO_ROAD})`;
const SIDE_ROAD = String.raw` ?\d{1,4}[가-힣]?길`;
const DISTRICT = String.raw`[가-힣]{1,6}(?:\d{0,2}동(?<!${NO_DISTRICT})|[동로]\d가)|(?<=[읍면] )[가-힣]{1,4}리`;
const ROMAN_ROAD = String.raw`(?<![a-z])[a-z]{2,20}(?: ?\d{1,3})?-(?:daero|ro|gil)(?: \d{1,4}(?:beon)?-gil)?(?![a-z])`;

const BUILDING = String.raw`[가-힣a-z\d]{1,12}(?:아파트|빌라|오피스텔|타워|맨션|하우스|빌) ?`;
// In `역삼1동` the digit belongs to the district's name.
const BLOCK = String.raw`(?:(?<!\d)\d{1,4}(?<![가-힣]\d)|(?<![a-z])[a-z]|(?<![가-힣])[가나다라마]) ?동`;
// Parcel boxes, canvases and subway lines are numbered with 호 too.
const HO = ' ?호(?!선|차|기|텔|스|환| ?(?:박스|상자|캔버스|그림|액자|\\d ?점))';
const DOOR = [
  String.raw`${BLOCK} ?(?:b|지하 ?)?\d{1,4}${HO}`,
  String.raw`${BLOCK} ?b?\d{3,4}${NO_MEASURE}`,
  String.raw`(?<!\d)(?:(?:\d{1,4}|[a-z])-)?(?:b\d{1,3}|\d{3,4})${HO}`,
  String.raw`(?<!\d)\d{3,4}동(?!안)`,
].join('|');

export const places = [
  pattern('unit', `(?:${BUILDING})?(?:${DOOR})`),
  pattern('unit', String.raw`(?<![a-z])(?:unit|apt|room|suite)\.? ?#?\d{3,4}${NO_MEASURE}`),
  pattern('unit', String.raw`(호[수실]${TIE})b?\d{3,4}${NO_MEASURE}`),
  pattern('street', `${ROAD}(?:${SIDE_ROAD}(?: ?${HOUSE})?| ?(?:지하 ?(?=\\d\\d))?${HOUSE})`),
  pattern('street', `(?:${DISTRICT}) ?(?:산 ?)?${HOUSE}|(?<!\\d)${NUMBER} ?번지`),
  pattern('street', `(?:(?<!\\d)${NUMBER},? )?${ROMAN_ROAD}(?:,? ${HOUSE})?`),
  // `101-1203` could be a range, except right after an address or where neither end is round.
  pattern('unit', String.raw`(?<![\w-])[1-9](?:0[1-9]|1\d)-\d{1,2}0[1-9]${NO_MEASURE}`),
  pattern('unit', String.raw`(${CLAIMED},? |아파트 ?)\d{1,3}-\d{3,4}${NO_MEASURE}`),
];

/** The keys of an entrance's keypad, as they are typed or said. */
const KEY = '(?:[#*]|샵|별표?|우물 ?정|종|열쇠|호출)';
const PRESSES = `(?!이사일)${DIGIT}(?:[ -]?(?:${KEY} ?)?(?:\\d|(?<![\\d#*] ?)${DIGIT})){3,15}`;
const CODE = `(?:${KEY} ?){0,2}${PRESSES}${NO_MEASURE}(?:[#*]| ?${KEY}(?![가-힣]))?`;
const PASSWORD = '비번|ㅂㅂ|비밀 ?번호|패스워드|암호|(?:현관|출입|도어[락록]|키) ?(?:번호|코드)';
const ENGLISH_PASSWORD = '(?<![a-z])(?:pass(?:word|code)|pw|pin|(?:door|gate|entry|entrance) code)';

export const doorCodes = [
  pattern('doorCode', `((?:${PASSWORD}|${ENGLISH_PASSWORD})${TIE})${CODE}`),
  pattern(
    'doorCode',
    String.raw`((?:${PASSWORD})[^\d\n.${CLAIMED}]{0,10}?)[#*]?[a-z]{0,8}\d{4,12}${NO_MEASURE}[#*]?`,
  ),
  pattern('doorCode', `(${KEY} ?(?:버튼 ?)?누르(?:시?고|신 ?[뒤후]) ?)${CODE}`),
  // A door also has a width and a height.
  pattern(
    'doorCode',
    String.raw`((?:현관|출입|대문|도어[락록])문?[은는]?[ :]{0,3})(?:${KEY} ?){0,2}\d{4,12}(?! \d{3})${NO_MEASURE}[#*]?`,
  ),
  pattern('doorCode', String.raw`(?:\d{3,4})?#\d{4,12}[#*]?`),
  pattern(
    'doorCode',
    String.raw`(?<![\da-z*] ?)\*?\d{4,12}[#*](?! ?[a-z]?\d| ?(?:세로|높이|깊이))`,
  ),
];
