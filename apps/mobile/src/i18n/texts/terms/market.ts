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
    cancelReason: {
      customer: 'The customer cancelled this move.',
      partner_backed_out: 'The mover backed out of this move.',
      partner_left: 'The mover closed their account, so this move was cancelled.',
      operator: 'Customer service cancelled this move.',
    },
    truckAccess: { yes: 'Truck can park', no: 'No truck parking', unknown: 'Parking not known' },
    extraCharge: {
      stairs: 'Stairs',
      long_carry: 'Long carry',
      waiting: 'Waiting time',
      extra_items: 'Extra items',
      ladder_truck: 'Ladder truck',
      other: 'Other',
    },
    outdated: 'Outdated',
  },
  ko: {
    role: {
      customer: '고객',
      partner: '업체',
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
      matched: '예약 확정',
      completed: '이사 완료',
      cancelled: '취소됨',
      expired: '기간 만료',
    },
    quoteStatus: {
      submitted: '보낸 견적',
      withdrawn: '취소한 견적',
      won: '선택됨',
      lost: '미선택',
    },
    lossReason: {
      other_chosen: '다른 견적으로 예약이 확정됐어요.',
      request_cancelled: '요청이 취소됐어요.',
      request_expired: '예약 없이 요청이 마감됐어요.',
    },
    cancelReason: {
      customer: '고객이 이사를 취소했어요.',
      partner_backed_out: '업체가 예약을 취소했어요.',
      partner_left: '업체가 탈퇴해서 예약이 취소됐어요.',
      operator: '고객센터에서 이사를 취소했어요.',
    },
    truckAccess: { yes: '트럭 주차 가능', no: '트럭 주차 불가', unknown: '주차 여부 모름' },
    extraCharge: {
      stairs: '계단 작업',
      long_carry: '먼 거리 운반',
      waiting: '대기 시간',
      extra_items: '추가 짐',
      ladder_truck: '사다리차',
      other: '기타',
    },
    outdated: '수정 전 견적',
  },
});
