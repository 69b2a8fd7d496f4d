import type { Locator } from '@playwright/test';
import { sampleImage } from '../../apps/server/test/support/samples';

/** Taps a control that opens the photo picker, and picks one file: a sample JPEG by default. */
export async function pickPhoto(
  control: Locator,
  { name = '사진.jpg', bytes }: { name?: string; bytes?: Buffer } = {},
) {
  const [picker] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await picker.setFiles({ name, mimeType: 'image/jpeg', buffer: bytes ?? (await sampleImage()) });
}
