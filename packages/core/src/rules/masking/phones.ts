import { CLAIMED, DIGIT, NO_MEASURE, ONE, pattern, SYMBOL, TIE, ZERO } from './pattern';

const SYMBOLS = `${SYMBOL}{0,5}`;
/** Whatever is said between two groups, as in `010에 1234 다시 5678`. */
const words = (most: number): string => String.raw`[^\d${CLAIMED}]{0,${most}}?`;
/** Whatever is put between two digits. */
const FILLER = `(?:(?!${DIGIT})[^${CLAIMED}]){0,4}`;

const TRUNK = String.raw`(?<!\d)(?:\+?82(?:${SYMBOLS}${ZERO})?|\(?(?!(?<=[a-z])o)${ZERO})`;
const MOBILE = `${TRUNK}${SYMBOLS}${ONE}${SYMBOLS}${ZERO}`;
const AREA = String.raw`${TRUNK}(?:(?<=82)${SYMBOLS})?(?:[2이]|[5오]${ZERO}${DIGIT}|[1일][16-9일육칠팔구]|[3-8삼사오육칠팔]${DIGIT})`;
const END = String.raw`(?!\d)`;

const DATE_OR_TIME = [
  String.raw`20\d\d[-./] ?\d\d?[-./] ?\d\d?(?![-./]?\d)`,
  String.raw`\d\d?월 ?\d\d?일`,
  String.raw`0\d[./][0-3]\d(?= ?(?:[~,(가-힣]|\d\d?[:시]))`,
  String.raw`0\d:[0-5]\d(?!:?\d)`,
].join('|');
const PRICE = String.raw`\d{1,3}(?:,\d{3}){0,2},\d00${END}`;

/** A mobile number without its 010, or a company's line. */
const EIGHT_DIGITS = String.raw`(?<![\da-z])\d{4}(?: ?[-.] ?|[에의] ?| 다시 | )?\d{4}`;
const CALL = '연락처?|전화|통화|문자|폰|(?<!모델 ?|제품 ?)번호|tel|call|phone';
const TWO_SIZES = [
  String.raw`[0-3]\d{3} [0-3]\d{3}`,
  String.raw`[0-3]\d\d[05]\D{1,3}[0-3]\d\d[05]`,
  String.raw`\d{3}0\D{0,3}\d\d[05]0`,
].join('|');
const TWO_YEARS = String.raw`(?:19|20)\d\d ?- ?20\d\d`;
const DAY_IN_EIGHT = String.raw`20\d\d[01]\d[0-3]\d`;

/** Numbers that their leading digits give away. They are sought before anything that is shorter. */
export const wholePhones = [
  pattern('phone', String.raw`${MOBILE}${words(12)}\d{4}${words(12)}\d{4}`),
  pattern('harmless', String.raw`(?<!\d[-./]?)(?:${DATE_OR_TIME}|${PRICE})`),
  pattern('phone', `${MOBILE}(?:${FILLER}${DIGIT}){8}${END}`),
  pattern('phone', String.raw`(?<!\d)0${FILLER}1${FILLER}0(?:${FILLER}\d){8}${END}`),
  pattern('phone', `${MOBILE}${words(12)}${DIGIT}{4}${words(12)}${DIGIT}{4}${END}`),
  pattern('phone', `(?:${AREA}|${MOBILE})${words(4)}${DIGIT}{3,4}${words(4)}${DIGIT}{4}${END}`),
  pattern('phone', String.raw`(?<!\d ?)0(?:${SYMBOL}{1,3}\d){8,10}${END}`),
  pattern('phone', String.raw`(?<!\d ?)\+\d{1,3}(?:[-. ()]{0,2}\d){9,11}${END}`),
];

/** Eight digits are a number when the words around say so, or when they can be nothing else. */
export const shortPhones = [
  pattern('phone', `((?:${CALL})${TIE})${EIGHT_DIGITS}${END}`),
  pattern('phone', `${EIGHT_DIGITS}(?=번?(?:으?로)? ?(?:연락|전화|문자))`),
  pattern('harmless', String.raw`(?<!\d)(?:${TWO_SIZES}|${TWO_YEARS}|${DAY_IN_EIGHT})${END}`),
  pattern('phone', `${EIGHT_DIGITS}${NO_MEASURE}`),
  pattern('phone', `(?<![가-힣])(?:(?=[가-힣])${DIGIT}){4}${SYMBOLS}(?:(?=[가-힣])${DIGIT}){4}`),
];
