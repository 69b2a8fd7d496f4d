// Apart from `texts/`, so that only the page which shows these loads them.
import { limits, type businessDetails, type Language } from '@moving-quotes/core';

export type DataUse = Record<'title' | 'what' | 'who' | 'howLong', string>;

export type LegalTexts = {
  rulesTitle: string;
  rules: string[];
  fullTerms: string;
  privacyTitle: string;
  privacyIntro: string;
  labels: Omit<DataUse, 'title'>;
  uses: DataUse[];
  rightsTitle: string;
  rights: string[];
  fullPolicy: string;
  businessTitle: string;
  business: Record<(typeof businessDetails)[number], string>;
};

const {
  contactDaysAfterCompletion: contactDays,
  erasureDays,
  minimumAge,
  noticeDays,
  sessionDays,
  unattachedUploadDays,
} = limits;

const en: LegalTexts = {
  rulesTitle: 'Using the service',
  rules: [
    `You must be ${minimumAge} or older. The app charges nothing; you pay the partner directly.`,
    'We check each partner’s business registration and transport permit before they can quote. That is no guarantee of their work.',
    'We may hide an abusive review, suspend a partner, or cancel a move after a problem is reported.',
  ],
  fullTerms: 'Read the full terms of service',
  privacyTitle: 'Your personal data',
  privacyIntro:
    'We use it to sign you in, get you quotes, verify partners, answer you and prevent abuse. The app has no advertising or tracking.',
  labels: { what: 'What we collect', who: 'Who sees it', howLong: 'For how long' },
  uses: [
    {
      title: 'Your account',
      what: 'Mobile number, name, role, notification settings and when you consented. With social sign-in, the provider’s ID for you.',
      who: `The partner you choose sees your name and number until ${contactDays} days after the move is completed or its date has passed, whichever is later, or until it is cancelled. Our staff see them to handle an inquiry, report or application.`,
      howLong: `The number and social ID go when you delete your account, and the name within ${erasureDays} days.`,
    },
    {
      title: 'Your moves',
      what: 'Addresses with their map pins, floors, date, belongings, notes, photos and any reason for cancelling. Your location is read only when you tap “Use my location”. Photos lose their location tags.',
      who: 'Partners see the districts, floors, parking, home size, date and belongings. Verified ones also see the photos and notes, with contact details hidden, while the request is open. Only the partner you choose sees the street addresses, for as long as they see your number. Each side of a booking reads the other’s reason for cancelling it.',
      howLong: `Street addresses, pins, notes, photos and reasons are erased within ${erasureDays} days of deleting your account. Districts, floors, dates, belongings and prices stay, without your name. A photo that you never use is erased after ${unattachedUploadDays} days.`,
    },
    {
      title: 'A partner’s business',
      what: 'Business name, registration and permit numbers, representative, opening date, phone, vehicle, regions, documents and quotes.',
      who: 'Signed-in users see the business name, registration number, phone, years in business, vehicle, regions, insurance and record. A quote goes to its customer. Only our staff see the documents, the permit number and the representative’s name.',
      howLong: `Names, numbers, documents and notes are erased within ${erasureDays} days of deleting the account. The dates of our decisions stay, without your name. The rating, job count and any suspension stay without an end date, under a keyed hash of the registration number, for our staff to see if that number applies again.`,
    },
    {
      title: 'Reviews',
      what: 'Your stars and text.',
      who: 'Signed-in users, with only the first letter of your name and with phone numbers hidden. Our staff see a reported or hidden review whole.',
      howLong: 'They stay after you delete your account, from “Former user”.',
    },
    {
      title: 'Inquiries and reports',
      what: 'What you write, and the move or review that it is about.',
      who: 'Our staff. For a move, they also see the agreed quote and both sides’ names and phones.',
      howLong: `Erased within ${erasureDays} days of deleting your account. The reason for hiding a review stays with that review.`,
    },
    {
      title: 'Notices',
      what: 'The kind, time and move of each notice, and your device’s push token if you turn notifications on.',
      who: 'You. A push passes through Expo and then Google or Apple, and names no person, place or price.',
      howLong: `Notices are kept for ${noticeDays} days, or until your account is erased. The token goes when you sign out or your ${sessionDays}-day session ends.`,
    },
    {
      title: 'Preventing abuse',
      what: 'Keyed hashes of the number and network address that ask for or enter a code, daily counts of what you post, and a log of your account’s calls without their contents.',
      who: 'Only those who run the server.',
      howLong:
        'The hashes for a day, and the counts until your account is erased. Logs and backups stay until they are discarded; erasure does not reach them.',
    },
  ],
  rightsTitle: 'Other services, and your choices',
  rights: [
    'Your number goes to a text message provider to deliver the code. A move’s two pins may go to a routing server to measure the distance. The phone app’s map comes from Apple or Google.',
    'Your device keeps your session, drafts and recent screens until you sign out.',
    'You may refuse consent, but cannot then use the service. You can change your name or delete your account in Settings, and ask customer service to show or correct your data.',
  ],
  fullPolicy: 'Read the full privacy policy',
  businessTitle: 'Who runs this service',
  business: {
    name: 'Business name',
    representative: 'Representative',
    registrationNumber: 'Registration number',
    mailOrderNumber: 'Mail-order business number',
    address: 'Address',
    phone: 'Phone',
    email: 'Email',
    privacyOfficer: 'Privacy officer',
  },
};

const ko: LegalTexts = {
  rulesTitle: '서비스 이용약관',
  rules: [
    `만 ${minimumAge}세 이상만 이용할 수 있어요. 앱 이용료는 없고, 이사 비용은 업체에 직접 내요.`,
    '사업자등록증과 운송 허가증을 확인한 업체만 견적을 보낼 수 있어요. 다만 이사 품질까지 보증하지는 않아요.',
    '부적절한 후기는 숨길 수 있고, 문제가 접수되면 업체 활동을 정지하거나 이사를 취소할 수 있어요.',
  ],
  fullTerms: '이용약관 전문 보기',
  privacyTitle: '개인정보 수집·이용 및 제공',
  privacyIntro:
    '로그인, 견적 중개, 업체 인증, 문의 응대, 부정 이용 방지에만 써요. 광고나 이용 행태 추적에는 쓰지 않아요.',
  labels: { what: '수집 항목', who: '볼 수 있는 사람', howLong: '보관 기간' },
  uses: [
    {
      title: '회원 정보',
      what: '휴대폰 번호, 이름, 회원 유형, 알림 설정, 동의한 시각. 소셜 로그인을 쓰면 그 서비스의 회원 번호.',
      who: `선택한 업체가 이름과 번호를 볼 수 있어요. 이사 완료일과 이사 날짜 중 늦은 날부터 ${contactDays}일까지이고, 이사가 취소되면 바로 가려져요. 운영자는 문의, 신고, 업체 인증을 처리할 때 봐요.`,
      howLong: `휴대폰 번호와 소셜 회원 번호는 탈퇴 즉시, 이름은 탈퇴 후 ${erasureDays}일 안에 지워요.`,
    },
    {
      title: '이사 정보',
      what: '주소와 지도 위치, 층수, 날짜, 짐 목록, 메모, 사진, 취소 사유. 현재 위치는 주소를 채우려고 버튼을 누를 때만 확인하고, 사진에 담긴 위치 정보는 지워요.',
      who: '업체는 시·군·구, 층수, 주차 여부, 평수, 날짜, 짐 목록을 봐요. 인증된 업체는 견적을 받는 동안 사진과 메모도 보는데, 메모 속 연락처는 가려져요. 상세 주소는 선택한 업체만 휴대폰 번호와 같은 기간 동안 볼 수 있어요. 확정된 예약의 취소 사유는 상대방에게 전달돼요.',
      howLong: `상세 주소, 지도 위치, 메모, 사진, 취소 사유는 탈퇴 후 ${erasureDays}일 안에 지워요. 시·군·구, 층수, 날짜, 짐 목록, 가격은 이름 없이 남아요. 올리고 쓰지 않은 사진은 ${unattachedUploadDays}일 뒤에 지워요.`,
    },
    {
      title: '업체 정보',
      what: '상호, 사업자등록번호, 허가번호, 대표자명, 개업일, 전화번호, 차량, 서비스 지역, 증빙 서류, 보낸 견적.',
      who: '상호, 사업자등록번호, 전화번호, 업력, 차량, 서비스 지역, 보험, 실적은 로그인한 회원이 볼 수 있어요. 견적은 요청한 고객에게 전달돼요. 증빙 서류, 허가번호, 대표자명은 운영자만 봐요.',
      howLong: `이름, 번호, 서류, 메모는 탈퇴 후 ${erasureDays}일 안에 지워요. 심사 결과와 날짜는 이름 없이 남아요. 평점, 완료 건수, 활동 정지 이력은 사업자등록번호를 되돌릴 수 없게 암호화한 값과 함께 기한 없이 보관하고, 같은 번호로 다시 신청하면 운영자가 확인해요.`,
    },
    {
      title: '후기',
      what: '별점과 후기 내용.',
      who: '로그인한 회원이 볼 수 있어요. 이름은 첫 글자만 보이고, 전화번호는 가려져요. 신고되거나 숨겨진 후기는 운영자가 원문을 봐요.',
      howLong: '탈퇴한 뒤에도 ‘탈퇴한 사용자’의 후기로 남아요.',
    },
    {
      title: '문의와 신고',
      what: '작성한 내용, 관련된 이사나 후기.',
      who: '운영자만 봐요. 이사 문제를 신고하면 확정된 견적과 양쪽의 이름, 연락처도 함께 봐요.',
      howLong: `탈퇴 후 ${erasureDays}일 안에 지워요. 후기를 숨긴 사유는 그 후기와 함께 남아요.`,
    },
    {
      title: '알림',
      what: '알림의 종류와 시각, 관련된 이사. 알림을 켜면 기기의 푸시 토큰.',
      who: '본인만 봐요. 푸시 알림은 Expo를 거쳐 Google이나 Apple이 전달하고, 이름·주소·가격은 담기지 않아요.',
      howLong: `알림은 ${noticeDays}일 동안 보관하고, 탈퇴하면 다른 개인정보와 함께 지워요. 푸시 토큰은 로그아웃하거나 로그인한 지 ${sessionDays}일이 지나면 지워요.`,
    },
    {
      title: '부정 이용 방지',
      what: '인증번호를 요청하거나 입력한 휴대폰 번호와 IP 주소를 되돌릴 수 없게 암호화한 값, 하루 작성 횟수, 내용을 뺀 서비스 이용 기록.',
      who: '서버 관리자만 봐요.',
      howLong:
        '암호화한 값은 하루 뒤에, 작성 횟수는 탈퇴 후 다른 개인정보와 함께 지워요. 이용 기록과 백업은 탈퇴해도 폐기할 때까지 남아요.',
    },
  ],
  rightsTitle: '외부 서비스와 회원의 권리',
  rights: [
    '인증번호를 보내려고 문자 발송 대행사에 휴대폰 번호를 전달해요. 거리를 재려고 경로 서버에 출발지와 도착지 좌표를 보낼 수 있어요. 휴대폰 앱의 지도는 Apple이나 Google이 제공해요.',
    '로그인 정보, 작성 중인 내용, 최근에 본 화면은 로그아웃할 때까지 기기에 저장돼요.',
    '동의하지 않을 수 있지만, 그러면 서비스를 이용할 수 없어요. 이름 변경과 탈퇴는 설정에서, 개인정보 열람과 정정은 고객센터에서 할 수 있어요.',
  ],
  fullPolicy: '개인정보 처리방침 전문 보기',
  businessTitle: '사업자 정보',
  business: {
    name: '상호',
    representative: '대표자',
    registrationNumber: '사업자등록번호',
    mailOrderNumber: '통신판매업 신고번호',
    address: '주소',
    phone: '전화',
    email: '이메일',
    privacyOfficer: '개인정보 보호책임자',
  },
};

export const legalTexts: Record<Language, LegalTexts> = { en, ko };
