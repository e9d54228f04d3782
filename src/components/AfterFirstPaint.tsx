import {useEffect, useState, type ReactNode} from 'react';

/** Keeps its children, and the caches they read, out of the first frame. */
export function AfterFirstPaint({children}: {children: ReactNode}): ReactNode {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setIsPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted ? children : null;
}
