import { useEffect, useRef, useState } from 'react';

type Submission = {
  error: Error | null;
  /**
   * Runs `sendRequest` unless one is pending, and stores its rejection in `error`. `onSuccess` is
   * called only while the component is mounted, so a late response cannot navigate.
   */
  submitRequest: <Result>(
    sendRequest: () => Promise<Result>,
    onSuccess?: (result: Result) => unknown,
  ) => Promise<void>;
};

/** The state of a form that writes to the server. */
export function useSubmission(): Submission {
  const [error, setError] = useState<Error | null>(null);
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return {
    error,
    async submitRequest(sendRequest, onSuccess) {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setError(null);
      try {
        const result = await sendRequest();
        if (isMountedRef.current) await onSuccess?.(result);
      } catch (requestError) {
        if (!(requestError instanceof Error)) throw requestError;
        setError(requestError);
      } finally {
        isPendingRef.current = false;
      }
    },
  };
}
