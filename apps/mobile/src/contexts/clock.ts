import { MINUTE, type Instant } from '@moving-quotes/core';
import { createContext, use, useEffect, useState } from 'react';

/** How far the server's clock runs ahead of the device's, in milliseconds. */
export const ClockOffsetContext = createContext(0);

/** The time by the server's clock, which every deadline follows, renewed at the given interval. */
export function useNow(interval = MINUTE): Instant {
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), interval);
    return (): void => clearInterval(timer);
  }, [interval]);
  return deviceNow + use(ClockOffsetContext);
}
