import { useShowToast } from '../components/Toast';
import { useSubmission } from './useSubmission';

type EditorSubmission = {
  error: Error | null;
  submitAndClose: (sendRequest: () => Promise<unknown>, successMessage: string) => Promise<void>;
};

/** An editor closes with a toast when its request succeeds, and stays open with `error` when not. */
export function useEditorSubmission(failureTitle: string, onClose: () => void): EditorSubmission {
  const showToast = useShowToast();
  const { error, submitRequest } = useSubmission(failureTitle);

  return {
    error,
    submitAndClose: (sendRequest, successMessage) =>
      submitRequest(async () => {
        await sendRequest();
        showToast({ message: successMessage });
      }, onClose),
  };
}
