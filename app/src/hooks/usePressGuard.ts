import { useRef, useState } from 'react';

/** May return a promise, which must handle its own errors. */
export type PressHandler = () => unknown;

type PressGuard = { handlePress: () => Promise<void>; isPending: boolean };

/** Ignores presses while a promise returned by `onPress` is pending. */
export function usePressGuard(onPress: PressHandler): PressGuard {
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}
