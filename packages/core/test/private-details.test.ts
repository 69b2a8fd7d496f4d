import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findPrivateDetails, maskPhoneNumbers, maskPrivateDetails, type PrivateKind } from '../src';

/** Sample notes. What must be hidden stands between « and ». */
const HIDDEN: Record<PrivateKind, string[]> = {
  phone: [
    '«010에 1234에 5678»로 전화 주세요',
    '«010ㆍ1234ㆍ5678»',
    '«공일공 하나둘셋넷 오육칠팔» 입니다',
    '«0️⃣1️⃣0️⃣ 1️⃣2️⃣3️⃣4️⃣ 5️⃣6️⃣7️⃣8️⃣»',
    `«${'공일공 일이삼사 오육칠팔'.normalize('NFD')}»`,
    '«010 다시 1234 다시 5678»',
    '«010이고 1234이고 5678»이에요',
    '앞자리 «010 가운데는 1234 뒤에는 5678»',
    '«공일공에 일이삼사에 오육칠팔»',
    '«공일공 그리고 일이삼사 그리고 오육칠팔»',
    '«영1영-12삼4-오6칠8»',
    '«ㅇ1ㅇ-1234-5678»',
    '«OlO-l234-5678»',
    '«010🙂1234🙂5678»',
    '«010ㅋㅋ1234ㅋㅋ5678»',
    '«0a1b0c1d2e3f4g5h6j7k8»',
    '«010\n1234\n5678»',
    '«010      1234      5678»',
    '«010.12.34.56.78»',
    '«⓿❶⓿ ❶❷❸❹ ❺❻❼❽»',
    '«𝟎𝟏𝟎-𝟏𝟐𝟑𝟒-𝟓𝟔𝟕𝟖»',
    '«零一零 一二三四 五六七八»',
    '«zero one zero 1234 5678»',
    '«010 1200 2000» 개인폰',
    '«010-2027-0305»',
    '«+821012345678»',
    '«+82 2-123-4567»',
    '«+1 415 555 0100»',
    '집 «02에 123에 4567»',
    '«공이 일이삼 사오육칠»',
    '«0 3 1 1 2 3 4 5 6 7»',
    '제 번호 «2345 1200»',
    '«2345 1200»으로 문자 주세요',
    '앞은 빼고 «9876 5432»',
    '«98765432»',
    '«01098765432»3층',
    '«구팔칠육 오사삼이»',
    '3층 «010-1234-5678», 남편 «010-8765-4321»',
  ],
  street: [
    '«테헤란로 152»',
    '강남구 «테헤란로152»에서 출발',
    '«세종대로 110» 대림상가 3층',
    '«명륜4길 20-3»입니다',
    '«테헤란로7길 22»',
    '«판교역로 235번길 10», 2층',
    '«도산대로 45길» 안쪽',
    '«종로 1»',
    '«을지로 지하 12»',
    '«역삼동 737»',
    '«역삼1동 737-1번지»',
    '«목동 917» 근처',
    '«성수동2가 333»',
    '양평읍 «양근리 산 12-3»',
    '«737번지»',
    '«152 Teheran-ro», Gangnam-gu',
    '«Teheran-ro 7-gil 22»',
    `«${'테헤란로 １５２'.normalize('NFD')}»`,
  ],
  unit: [
    '«101동 1203호»',
    '«101동1203호»예요',
    '12층 «1203호»로 오세요',
    '«가동 201호»',
    '«A동 302»',
    '«B102호» 반지하',
    '«샘플빌라 나동 지하1호»',
    '«101-1203호»',
    '«샘플아파트 101동» 앞에 주차',
    '아파트 «101-1203»',
    '래미안 «103-1502»예요',
    '호수는 «502»입니다',
    '«Unit 1203», 12th floor',
  ],
  doorCode: [
    '공동현관 비번 «#1234*»',
    '현관 «#4821»',
    '현관은 «4821»이에요',
    '비밀번호는 «123456» 입니다',
    '비번: «1 2 3 4»',
    '비번 «1234» 3층이에요',
    '비번 «종 1234 종»',
    '비번 «일이삼사»',
    '현관 비번은 열쇠 누르고 «4821»',
    '도어락 «0000*»',
    '비번은 «#0909#» 이구요',
    '1층에서 «1203#4821» 누르세요',
    '«*4821#» 누르면 열려요',
    'ㅂㅂ «0412»',
    '1층 출입문 열쇠 누르고 «2580»',
    'Door code is «4821»',
  ],
  messenger: [
    '카톡 ID «sample_move77»',
    '카톡아이디: «samplemove»',
    '카톡은 «sample77»로 주세요',
    '카톡 주세요 «sample77»',
    '«sample77»로 카톡 주세요',
    '라인 «sample.move»',
    '텔레그램 «@sample_move»',
    '«@sample_move» 디엠',
    '카톡 «ｓａｍｐｌｅ７７»',
    'ㅋㅌ «sample123» 으로 연락주세요',
    'ㅋㅌㅇㅇㄷ «samplemove»',
    '궁금한건 카톡으로 물어보세요 «sample_2»',
    '까톡 아디 «sample77»',
    'KakaoTalk: «samplemove»',
    'my kakao id is «samplemove».',
  ],
  mail: [
    '«sample@example.com»으로 보내 주세요',
    '«Sample.Move+1@mail.example.co.kr»',
    '«sample ＠ example.com»',
    '«sample 골뱅이 example 닷 com»',
    '«sample골뱅이네이버닷컴»',
    '«sample77 앳 네이버 점 컴» 으로 견적서 보내주세요',
    '네이버 메일 «sample_81» 입니다',
    '«sample at example dot com»',
    '«01012345678@example.com»',
  ],
  link: [
    '«https://open.example.com/o/sAmPle12»로 오세요',
    '사진은 «http://example.com/사진?id=3».',
    '(«www.example.com»)',
    '«example.me/5abC» 참고',
    '«example.be/x1»',
    '«example닷컴»',
  ],
};

const HARMLESS = [
  '장롱 1155 2015 두 짝',
  '장롱 1155-2015',
  '장롱 3600 2200',
  '가로 120 세로 200 높이 75',
  '책상가로 1200 세로 600',
  'W1200*D600*H750',
  '820 * 1800 * 2000',
  '가로 1200* 세로 2000',
  '1200×2000㎜',
  '냉장고 870L, 세탁기 21kg, TV 65인치',
  'LG OLED65C3KNA, 삼성 RF85B9010AP',
  '맥북프로 16, 전기난로 1',
  '계단으로 3층까지',
  '엘베로 15층, 사다리차로 5 층',
  '비닐로 10개, 수레로 2번',
  '추가로 2, 별도로 3',
  '봉투로 5봉, 방별로 2씩, 일반이사로 30 생각해요',
  '골목길 50, 큰길 30m 앞',
  '침대는 분해로\n2. 냉장고',
  '지하 1층에서 B2로, 3층에서 12층으로',
  '냉동 200, 계단 이동 2',
  '역삼동 3층에서 목동 12층으로',
  '우체국 5호 박스 10개, 100호 캔버스, 2호선 근처',
  '그림 50호 2점, 100호 1점',
  '폭 100-1200, 길이 850-1205',
  '소파는 ㄱ자 2800*1600 ㅋㅋ 커요',
  '카톡 PC로만 봐서 답 느려요',
  '메일로 PDF 견적서 주세요',
  '현관 폭 900',
  '현관 1200 2100',
  '현관문 1000x2100',
  '비번은 이사일에 알려 드릴게요',
  '비번은 당일 10시에 알려 드려요',
  '오전 9시~11시, 늦어도 14:30',
  '0900-1200 사이',
  '01/05 9:00~12:00',
  '01/05~01/07 9:00',
  '2027-01-05 9:00~12:00',
  '01월 05일 9시 30분, 12시 30분',
  '2019-2021 구입',
  '예산 250,000원에서 1,010,000원, 25만 원',
  '1,010,000 2,000,000',
  '15000000원',
  '공휴일 공사 이사 일이 오일 이사',
  '카톡으로 사진 보내 드릴게요',
  '온라인 IKEA 주문, 텔레비전 OLED55',
  'from 9 to 10, 1155 2015',
  'Please line up the boxes. Bring an ID card.',
  'Living room 350 cm wide',
  '1.5톤 트럭, 24평, 10자 장롱',
  "<b>hi</b> '; -- 👨‍👩‍👧",
];

const unmarked = (note: string): string => note.replace(/[«»]/g, '');
const marked = (note: string): string[] => note.match(/(?<=«)[^»]+/g) ?? [];
const found = (note: string): [PrivateKind, string][] =>
  findPrivateDetails(note).map(({ kind, start, end }) => [kind, note.slice(start, end)]);

describe.each(Object.entries(HIDDEN))('a %s is found, and no more', (kind, notes) => {
  test.each(notes)('%s', (note) => {
    expect(found(unmarked(note))).toEqual(marked(note).map((detail) => [kind, detail]));
  });
});

test.each(HARMLESS)('%s is left alone', (note) => {
  expect(maskPrivateDetails(note)).toBe(note);
});

test('a bidder reads the rest of the note as it was typed', () => {
  const note = '테헤란로 152 101동 1203호, 현관 #4821 🙏 장롱 1155 2015, 010-1234-5678';
  expect(maskPrivateDetails(note)).toBe('•••• ••••, 현관 •••• 🙏 장롱 1155 2015, •••-••••-••••');
});

test('a review loses its phone numbers only', () => {
  expect(maskPhoneNumbers('테헤란로 152까지 친절했어요. 010에 1234에 5678')).toBe(
    '테헤란로 152까지 친절했어요. •••-••••-••••',
  );
});

test('any mobile number is hidden, in any mix of spellings and separators', () => {
  const spellings = (digit: string): string[] => {
    const spoken = '공일이삼사오육칠팔구'.charAt(Number(digit));
    const wide = '０１２３４５６７８９'.charAt(Number(digit));
    return [digit, `${digit}\ufe0f\u20e3`, wide, spoken, spoken.normalize('NFD')];
  };
  const symbols = fc.constantFrom('', ' ', '-', 'ㆍ', '_', '♥', ' / ', '\u200b', '😀', '\n');
  const typed = fc
    .stringMatching(/^010\d{8}$/)
    .chain((phone) =>
      fc.tuple(...[...phone].flatMap((digit) => [symbols, fc.constantFrom(...spellings(digit))])),
    )
    .map((parts) => parts.slice(1).join(''));
  fc.assert(
    fc.property(typed, (phone) => {
      expect(found(`박스 3개 ${phone} 부탁해요`)).toEqual([['phone', phone]]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any list of sizes, floors, times and prices survives', () => {
  const size = fc.integer({ min: 300, max: 3999 });
  const small = fc.integer({ min: 1, max: 24 });
  const phrase = fc.oneof(
    fc
      .tuple(fc.array(size, { minLength: 2, maxLength: 3 }), fc.constantFrom(' ', 'x', '*', ' × '))
      .map(([sides, by]) => `장롱 ${sides.join(by)}`),
    small.map((floor) => `승강기로 ${floor}층`),
    small.map((hour) => `${String(hour).padStart(2, '0')}:30`),
    size.map((thousands) => `${(thousands * 1000).toLocaleString('en-US')}원`),
  );
  fc.assert(
    fc.property(fc.array(phrase, { maxLength: 6 }), (phrases) => {
      expect(found(phrases.join(', '))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a detail is found among any other sentences', () => {
  const note = fc.constantFrom(...Object.values(HIDDEN).flat());
  const other = fc.constantFrom(...HARMLESS);
  fc.assert(
    fc.property(other, note, other, (before, middle, after) => {
      const text = [before, unmarked(middle), after].join(' 부탁드립니다.\n');
      expect(found(text).map(([, detail]) => detail)).toEqual(marked(middle));
    }),
    { seed: 1, numRuns: 500 },
  );
});

// Patterns that backtrack without bound would take minutes here, and time the test out.
test.each([
  '0',
  '공일공 ',
  '010에',
  '가',
  'a',
  'a.',
  'a@',
  '비번 1',
  'www..',
  '\u0301',
  '1 ',
  'ㅋㅌ',
])('a long run of %j is read to its end', (run) => {
  const note = `${run.repeat(50_000 / run.length)} 끝. sample@example.com`;
  expect(found(note).at(-1)).toEqual(['mail', 'sample@example.com']);
});
