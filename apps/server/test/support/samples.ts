import { randomInt } from 'node:crypto';
import { registrationNumberField, type NewAddress } from '@moving-quotes/core';
import sharp from 'sharp';

/** The demo's fixed users. */
export const demoPhones = {
  operator: '010-0000-0001',
  customer: '010-0000-0002',
  partners: ['010-0000-0003', '010-0000-0004', '010-0000-0005'],
  pendingPartner: '010-0000-0006',
} as const;

const dwelling = { floor: 3, hasElevator: true };

export const addresses = {
  /** District 11680 */
  gangnam: {
    ...dwelling,
    label: '서울 강남구 테헤란로 152',
    detail: '302호',
    lat: 37.5,
    lon: 127.0365,
  },
  /** District 11440 */
  mapo: {
    ...dwelling,
    label: '서울 마포구 월드컵로 212',
    detail: '301호',
    lat: 37.5663,
    lon: 126.9019,
  },
  /** District 41135 */
  bundang: {
    ...dwelling,
    label: '경기 성남시 분당구 분당로 50',
    detail: '303호',
    lat: 37.3827,
    lon: 127.1189,
  },
  /** District 26350 */
  haeundae: {
    ...dwelling,
    label: '부산 해운대구 중동2로 11',
    detail: '304호',
    lat: 35.1631,
    lon: 129.1636,
  },
} satisfies Record<string, NewAddress>;

// Each test process counts up from its own random start, so processes can share a server.
let serial = randomInt(20_000_000, 90_000_000);

/** A mobile number that no one has used, as people write it: `010-2345-6789`. */
export function uniquePhone(): string {
  return String(serial++).replace(/(\d{4})(\d{4})/, '010-$1-$2');
}

/** A valid business registration number that no one has used, as ten digits. */
export function uniqueRegistrationNumber(): string {
  // A tax office, 81 for a company, and a serial number; then the check digit that fits.
  const stem = String(serial++).replace(
    /(\d{3})\d(\d{4})/,
    (_, office, rest) => `${office}81${rest}`,
  );
  const candidates = Array.from({ length: 10 }, (_, checkDigit) => `${stem}${checkDigit}`);
  return (
    candidates.find((digits) => registrationNumberField.safeParse(digits).success) ??
    uniqueRegistrationNumber()
  );
}

/** A plain JPEG, light enough to upload by the hundred. */
export function sampleImage({ width = 320, height = 240, color = '#8fb8c4' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}
