import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Point } from '@moving-quotes/core';
import iconv from 'iconv-lite';
import { toGrid } from '../../src/geo/grid';

/** A made-up row of 위치정보요약DB. */
export interface SampleEntrance extends Point {
  code: string;
  province: string;
  district: string;
  neighbourhood: string;
  ward?: string;
  road: string;
  /** 152, or 20-3. */
  number: string;
  underground?: boolean;
  building?: string;
  postcode?: string;
}

export function entranceLine(entrance: SampleEntrance): string {
  const { code, province, district, neighbourhood, road, underground } = entrance;
  const { ward = neighbourhood, building = '', postcode = '00001' } = entrance;
  const [main, sub = '0'] = entrance.number.split('-');
  const { x, y } = toGrid(entrance);
  return [
    [code, 1, `${code}10100`, province, district, neighbourhood, `${code}3000001`, road],
    [
      underground ? 1 : 0,
      main,
      sub,
      building,
      postcode,
      '주택',
      0,
      ward,
      x.toFixed(6),
      y.toFixed(6),
    ],
  ]
    .flat()
    .join('|');
}

/** Lines as the government saves them. */
export function entranceBytes(lines: string[]): Buffer {
  return iconv.encode(lines.map((line) => `${line}\r\n`).join(''), 'cp949');
}

/** A temporary folder to write such files into. */
export async function entranceFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'moving-quotes-addresses-'));
  async function write(name: string, content: SampleEntrance[] | Buffer): Promise<string> {
    const file = path.join(folder, name);
    await writeFile(
      file,
      Array.isArray(content) ? entranceBytes(content.map(entranceLine)) : content,
    );
    return file;
  }
  return { folder, write, remove: () => rm(folder, { recursive: true }) };
}
