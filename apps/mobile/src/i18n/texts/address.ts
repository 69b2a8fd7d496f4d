import { bilingual } from '../bilingual';

export const address = bilingual({
  en: {
    find: { origin: 'Search the origin', destination: 'Search the destination' },
    field: 'Address',
    hint: 'Start with the 시/군/구, then the street and number.',
    clear: 'Clear',
    offline: {
      title: 'Searching needs a connection',
      detail: 'What you typed is kept, and will be searched once you are back online.',
    },
    useAsTyped: 'Use as typed',
    addStreet: 'Add the street and number',
    advice: {
      nothingFound: {
        title: 'Which 시/군/구 is it in?',
        detail: 'Add the city or district to what you typed, as in “강남구 테헤란로 152”.',
      },
      whichDistrict: {
        title: 'Which district (구) is it in?',
        detail: 'The street could not be confirmed, so choose its district yourself.',
      },
      unconfirmed: {
        title: 'Only the district could be confirmed',
        detail: 'Your mover gets the street as you typed it, so check the spelling.',
      },
    },

    change: 'Tap to change',
    confirmed: 'Confirmed address',
    districtOnly: 'Placed by district only, so the distance is given as a range.',
    sketch: 'Map of {{district}}',
    sketchWithPin: 'Map with a pin in {{district}}',
    streetMap: 'Street map',
    placePin: 'Tap your building on the map for a closer distance.',
    movePin: 'If the pin is off, tap the right spot on the map.',

    useLocation: 'Use my location',
    useInstead: 'Use that place instead',
    news: {
      refused:
        'Location access is off. Search for the address instead, or allow access in your settings.',
      unknown: 'Your location could not be found. Try again, or search for the address.',
      nearestAddress: 'This is the address nearest to you. Check that it is yours.',
      needsStreet: 'Your location gave the district. Tap it to add the street.',
      pinned: 'The pin is now where you are. Your address is unchanged.',
      sameDistrict: 'You are in this district. Your address is unchanged.',
      standsElsewhere: 'Your location is {{address}}. The address that you entered is unchanged.',
      tappedElsewhere: 'That spot is in another district: {{address}}. The pin has not moved.',
    },

    floor: 'Floor',
    floorExample: 'e.g. 3 or B1',
    elevator: 'Elevator',
    elevatorAnswer: { yes: 'Yes', no: 'No' },
    unit: 'Details (optional)',
    unitExample: 'Building and unit',
    parking: 'Truck parking at the door (optional)',
    parkingAnswer: { yes: 'Can park', no: 'Can’t park', unknown: 'Not sure' },
    finish: {
      origin: 'Check the origin’s marked fields.',
      destination: 'Check the destination’s marked fields, further down.',
    },
  },
  ko: {
    find: { origin: '출발지 검색', destination: '도착지 검색' },
    field: '주소',
    hint: '시/군/구부터 도로명과 건물 번호까지 입력해 주세요.',
    clear: '지우기',
    offline: {
      title: '인터넷에 연결해야 검색할 수 있어요',
      detail: '다시 연결되면 입력한 주소를 바로 찾아 드려요.',
    },
    useAsTyped: '입력한 대로 사용',
    addStreet: '도로명과 건물 번호 이어서 입력',
    advice: {
      nothingFound: {
        title: '어느 시/군/구인가요?',
        detail: '“강남구 테헤란로 152”처럼 시/군/구를 함께 입력해 주세요.',
      },
      whichDistrict: {
        title: '어느 구인가요?',
        detail: '도로명을 확인하지 못했어요. 맞는 지역을 직접 골라 주세요.',
      },
      unconfirmed: {
        title: '시/군/구까지만 확인했어요',
        detail: '나머지 주소는 입력한 대로 업체에 전달돼요. 오타가 없는지 살펴봐 주세요.',
      },
    },

    change: '눌러서 변경',
    confirmed: '확인된 주소',
    districtOnly: '위치를 시/군/구까지만 확인해서 거리는 범위로 안내해요.',
    sketch: '{{district}} 지도',
    sketchWithPin: '위치가 표시된 {{district}} 지도',
    streetMap: '지도',
    placePin: '지도에서 건물을 누르면 거리가 더 정확해져요.',
    movePin: '위치가 다르면 지도에서 맞는 곳을 눌러 주세요.',

    useLocation: '현재 위치로',
    useInstead: '이 위치로 바꾸기',
    news: {
      refused: '위치 권한이 꺼져 있어요. 주소를 직접 검색하거나 설정에서 권한을 허용해 주세요.',
      unknown: '현재 위치를 찾지 못했어요. 다시 시도하거나 주소를 검색해 주세요.',
      nearestAddress: '현재 위치에서 가장 가까운 주소예요. 맞는지 확인해 주세요.',
      needsStreet: '현재 위치로 지역을 찾았어요. 주소를 눌러 도로명을 입력해 주세요.',
      pinned: '주소는 그대로 두고, 지도의 핀을 현재 위치에 맞췄어요.',
      sameDistrict: '현재 위치와 같은 지역이라 주소를 그대로 뒀어요.',
      standsElsewhere: '현재 위치는 {{address}} 근처예요. 입력한 주소는 그대로 뒀어요.',
      tappedElsewhere: '누른 곳은 {{address}} 근처예요. 주소와 다른 지역이라 핀을 옮기지 않았어요.',
    },

    floor: '층',
    floorExample: '예: 3, B1, 반지하',
    elevator: '엘리베이터',
    elevatorAnswer: { yes: '있음', no: '없음' },
    unit: '상세 주소 (선택)',
    unitExample: '건물명, 동·호수',
    parking: '건물 앞 트럭 주차 (선택)',
    parkingAnswer: { yes: '가능', no: '불가', unknown: '모름' },
    finish: {
      origin: '출발지에 표시된 항목을 확인해 주세요.',
      destination: '아래 도착지에 표시된 항목을 확인해 주세요.',
    },
  },
});
