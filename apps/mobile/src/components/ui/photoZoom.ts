import type { ImageSize } from '@moving-quotes/core';
import type { ReactNode } from 'react';

export type Point = { x: number; y: number };

export const MOST_ZOOM = 6;
/** What one tap or click zooms to. */
export const CLOSE_UP = 2.5;
const READING_WIDTH = 900;

/** The part of the viewer that scrolls and zooms, which a phone and a browser each do their own way. */
export type PhotoViewportProps = {
  label: string;
  frame: ImageSize;
  /** The photo's size at a zoom of 1. */
  content: ImageSize;
  zoom: number;
  onZoom: (zoom: number) => void;
  children: ReactNode;
};

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function times({ width, height }: ImageSize, factor: number): ImageSize {
  return { width: width * factor, height: height * factor };
}

/** Longer than a phone's screen: several pages, which are read by scrolling. */
export function isLong(length: number, breadth: number): boolean {
  return length > 2.3 * breadth;
}

/** The whole photo within the frame; but a long document fills its short side, so that it can be read. */
export function fitted(photo: ImageSize, frame: ImageSize): ImageSize {
  const across = frame.width / photo.width;
  const down = frame.height / photo.height;
  const readable = READING_WIDTH / Math.min(photo.width, photo.height);
  if (isLong(photo.height, photo.width)) return times(photo, Math.min(across, readable));
  if (isLong(photo.width, photo.height)) return times(photo, Math.min(down, readable));
  return times(photo, Math.min(across, down));
}

/** Content smaller than its frame lies in the middle. */
export function marginOf(content: number, frame: number): number {
  return Math.max(0, (frame - content) / 2);
}

/** How far content can be scrolled, at most, towards `offset`. */
export function withinReach(offset: Point, content: ImageSize, frame: ImageSize): Point {
  return {
    x: clamp(offset.x, 0, Math.max(0, content.width - frame.width)),
    y: clamp(offset.y, 0, Math.max(0, content.height - frame.height)),
  };
}

type Resize = { frame: ImageSize; before: ImageSize; after: ImageSize };

/** The scroll offset that keeps what lies under `anchor`, by default the frame's middle, in its place. */
export function offsetAfterZoom(offset: Point, resize: Resize, anchor?: Point): Point {
  const { frame, before, after } = resize;
  function along(axis: keyof Point, side: keyof ImageSize): number {
    const at = anchor?.[axis] ?? frame[side] / 2;
    const share = (offset[axis] + at - marginOf(before[side], frame[side])) / before[side];
    return share * after[side] + marginOf(after[side], frame[side]) - at;
  }
  return withinReach({ x: along('x', 'width'), y: along('y', 'height') }, after, frame);
}
