import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { useServices } from '../services/ServicesContext';

type SubmitRequest = <Result>(
  sendRequest: () => Promise<Result>,
  onSuccess?: (result: Result) => unknown,
) => Promise<void>;

type Submission = {
  error: Error | null;
  clearError: () => void;
  /**
   * Runs `sendRequest` unless one is pending, and stores its rejection in `error`. `onSuccess` is
   * called only while the component is mounted, so a late response cannot navigate.
   */
  submitRequest: SubmitRequest;
};

/**
 * The state of a form that writes to the server. A request that fails after the form has unmounted
 * is reported in a dialog with `failureTitle`, or ignored without one.
 */
export function useSubmission(failureTitle?: string): Submission {
  const { dialogs } = useServices();
  const [error, setError] = useState<Error | null>(null);
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function offerRetry(failure: Error, sendRequest: () => Promise<unknown>): Promise<void> {
    if (failureTitle === undefined) return;
    const shouldRetry = await dialogs.confirm({
      title: failureTitle,
      message: getErrorMessage(failure),
      confirmLabel: 'Try Again',
      cancelLabel: 'Close',
    });
    if (shouldRetry) await submitRequest(sendRequest);
  }

  const submitRequest: SubmitRequest = async (sendRequest, onSuccess) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setError(null);
    try {
      const result = await sendRequest();
      if (isMountedRef.current) await onSuccess?.(result);
    } catch (requestError) {
      if (!(requestError instanceof Error)) throw requestError;
      if (isMountedRef.current) setError(requestError);
      else void offerRetry(requestError, sendRequest);
    } finally {
      isPendingRef.current = false;
    }
  };

  return { error, clearError: () => setError(null), submitRequest };
}
