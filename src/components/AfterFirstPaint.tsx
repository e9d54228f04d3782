import {useEffect, useState, type ReactNode} from 'react';

type Props = {children: ReactNode; placeholder?: ReactNode};

/** Keeps its children, and the caches they read, out of the first frame. */
export function AfterFirstPaint({children, placeholder}: Props): ReactNode {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setIsPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted ? children : placeholder;
}
