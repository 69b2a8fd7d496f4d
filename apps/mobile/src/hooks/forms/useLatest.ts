import { useEffect, useRef, type RefObject } from 'react';

/** For work that ends long after the render that started it, and must see the newest callbacks. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
