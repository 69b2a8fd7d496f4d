import { limits, type uploadProblems } from '@moving-quotes/core';

export const upload: Record<keyof typeof uploadProblems, string> = {
  upload_missing: '보관 기간이 지난 사진이에요. 다시 올려 주세요.',
  upload_too_large: `파일은 ${limits.uploadMegabytes}MB까지 올릴 수 있어요.`,
  upload_too_many_pixels: '사진 해상도가 너무 높아요. 크기를 줄여서 다시 올려 주세요.',
  upload_format: '열 수 없는 파일이에요. JPG, PNG, WebP 사진이나 PDF로 올려 주세요.',
  pdf_locked: '암호가 걸린 PDF예요. 암호 없이 저장하거나 사진으로 찍어 올려 주세요.',
  pdf_damaged: '손상된 PDF예요. 파일을 다시 내려받거나 사진으로 찍어 올려 주세요.',
  pdf_too_many_pages: `PDF는 ${limits.pdfPages}쪽까지 올릴 수 있어요. 필요한 쪽만 저장해서 올려 주세요.`,
  pdf_too_complex: '내용이 너무 복잡해서 열 수 없는 PDF예요. 사진이나 화면 캡처로 올려 주세요.',
  too_many_uploads: `파일은 하루에 ${limits.uploadsPerDay}개까지 올릴 수 있어요. 내일 다시 올려 주세요.`,
};
