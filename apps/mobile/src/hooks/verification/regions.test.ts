import { toggleRegion } from './regions';

const regions = [
  { code: '11', name: '서울특별시', nameEn: 'Seoul' },
  { code: '11440', name: '서울 마포구', nameEn: 'Mapo-gu, Seoul' },
  { code: '11680', name: '서울 강남구', nameEn: 'Gangnam-gu, Seoul' },
  { code: '43', name: '충청북도', nameEn: 'Chungcheongbuk-do' },
  { code: '43111', name: '충북 청주시 상당구', nameEn: 'Sangdang-gu, Cheongju-si' },
];

test.each([
  ['a province replaces its districts', '11', ['11680', '43'], ['11', '43']],
  ['a province turns off', '11', ['11', '43'], ['43']],
  ['a district leaves its province', '11680', ['11'], ['11440']],
  ['the last district completes its province', '11680', ['11440'], ['11']],
])('%s', (_, code, before, after) => {
  expect(toggleRegion(code, before, regions)).toEqual(after);
});
