import { limits, type uploadProblems } from '@moving-quotes/core';

export const upload: Record<keyof typeof uploadProblems, string> = {
  upload_missing: '보관 기간이 지난 사진이에요. 다시 올려 주세요.',
  upload_too_large: `사진은 ${limits.uploadMegabytes}MB까지 올릴 수 있어요.`,
  upload_too_many_pixels: `사진이 너무 커요. ${limits.uploadMegapixels}메가픽셀까지 올릴 수 있고, 프로그레시브 형식은 한도가 더 낮아요.`,
  upload_format: 'JPEG, PNG, WebP 사진을 올려 주세요. HEIC나 손상된 파일은 읽을 수 없어요.',
  too_many_uploads: `사진은 하루에 ${limits.uploadsPerDay}장까지 올릴 수 있어요.`,
};
