import { bilingual } from '@/i18n/bilingual';

/** Names for the words of requests and quotes. */
export const market = bilingual({
  en: {
    role: {
      customer: 'Customer',
      partner: 'Partner',
      operator: 'Operator',
    },
    moveType: {
      small: 'Small',
      home: 'Home',
    },
    timeSlot: {
      am: 'Morning',
      pm: 'Afternoon',
      flexible: 'Flexible',
    },
    vehicleType: {
      '1t': '1 t truck',
      '2.5t': '2.5 t truck',
      '5t': '5 t truck',
      other: 'Other vehicle',
    },
    service: {
      packing: 'Packing',
      unpacking: 'Unpacking',
      loading: 'Loading',
      ladder_truck: 'Ladder truck',
      furniture_assembly: 'Furniture assembly',
      aircon_install: 'Air conditioner installation',
      disposal: 'Disposal',
      extra_helper: 'Extra helper',
    },
    requestStatus: {
      open: 'Open',
      matched: 'Matched',
      completed: 'Completed',
      cancelled: 'Cancelled',
      expired: 'Expired',
    },
    quoteStatus: {
      submitted: 'Submitted',
      withdrawn: 'Withdrawn',
      won: 'Won',
      lost: 'Lost',
    },
    lossReason: {
      other_chosen: 'Another quote was chosen.',
      request_cancelled: 'The request was cancelled.',
      request_expired: 'The request expired.',
    },
  },
  ko: {
    role: {
      customer: '고객',
      partner: '파트너',
      operator: '운영자',
    },
    moveType: {
      small: '소형 이사',
      home: '가정 이사',
    },
    timeSlot: {
      am: '오전',
      pm: '오후',
      flexible: '시간 무관',
    },
    vehicleType: {
      '1t': '1톤 트럭',
      '2.5t': '2.5톤 트럭',
      '5t': '5톤 트럭',
      other: '기타 차량',
    },
    service: {
      packing: '포장',
      unpacking: '짐 정리',
      loading: '상하차',
      ladder_truck: '사다리차',
      furniture_assembly: '가구 분해·조립',
      aircon_install: '에어컨 설치',
      disposal: '폐기물 처리',
      extra_helper: '추가 인력',
    },
    requestStatus: {
      open: '견적 받는 중',
      matched: '매칭 완료',
      completed: '이사 완료',
      cancelled: '취소됨',
      expired: '기간 만료',
    },
    quoteStatus: {
      submitted: '제출함',
      withdrawn: '철회함',
      won: '선택됨',
      lost: '미선택',
    },
    lossReason: {
      other_chosen: '다른 견적이 선택됐어요.',
      request_cancelled: '요청이 취소됐어요.',
      request_expired: '요청 기간이 끝났어요.',
    },
  },
});
