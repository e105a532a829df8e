import { useEffect, useState } from 'react';

/** Turns true a frame after `isReady` does: for work that must not delay the first figures. */
export function useHasPainted(isReady = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isReady) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setHasPainted(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isReady]);
  return hasPainted;
}
