import { bilingual } from '../bilingual';

export const uploads = bilingual({
  en: {
    title: { photo: 'Add a photo', document: 'Add a document' },
    source: { camera: 'Take a photo', library: 'Choose from photos', files: 'Choose a file' },
    fileLimits: 'A PDF of up to {{pages}} pages or an image, {{megabytes}} MB at most',
    cameraRefused: 'Camera access is off',
    whyWanted: {
      photo:
        'You can go on without photos, or choose some from your library. They help movers judge the load and keep to their price.',
      document:
        'We need your documents to verify your business. Choose a photo or a file instead, or allow the camera in your settings.',
    },
    openSettings: 'Open settings',
    pickFailed: 'That could not be opened. Try another photo or file.',
    leftOut_one: 'There was room for 1 photo, so the rest were left out.',
    leftOut_other: 'There was room for {{count}} photos, so the rest were left out.',
    sending: 'Uploading {{name}}',
    retry: 'Retry {{name}}',
    refused: 'Not uploaded',
    unavailable: 'Photo unavailable',
    reload: 'Load {{name}} again',
    rotate: 'Rotate',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  ko: {
    title: { photo: '사진 추가', document: '서류 올리기' },
    source: { camera: '사진 찍기', library: '앨범에서 선택', files: '파일에서 선택' },
    fileLimits: 'PDF({{pages}}쪽까지) 또는 이미지, {{megabytes}}MB 이하',
    cameraRefused: '카메라 권한이 꺼져 있어요',
    whyWanted: {
      photo:
        '사진 없이 진행하거나 앨범에서 골라도 돼요. 사진이 있으면 업체가 짐의 양을 보고 더 정확한 견적을 보내요.',
      document:
        '업체 인증에는 서류가 필요해요. 앨범이나 파일에서 고르거나, 설정에서 카메라를 허용해 주세요.',
    },
    openSettings: '설정 열기',
    pickFailed: '불러오지 못했어요. 다른 사진이나 파일을 골라 주세요.',
    leftOut_other: '{{count}}장만 더 올릴 수 있어서 나머지는 뺐어요.',
    sending: '{{name}} 올리는 중',
    retry: '{{name}} 다시 올리기',
    refused: '올릴 수 없어요',
    unavailable: '사진을 불러오지 못했어요',
    reload: '{{name}} 다시 불러오기',
    rotate: '회전',
    zoomIn: '확대',
    zoomOut: '축소',
  },
});
