import { useShowToast } from '../../../components/Toast';
import { useSubmission } from '../../../hooks/useSubmission';

type EditorSubmission = {
  error: Error | null;
  submitAndClose: (sendRequest: () => Promise<unknown>, successMessage: string) => Promise<void>;
};

/** An editor closes with a toast when its request succeeds, and stays open with `error` when not. */
export function useEditorSubmission(onClose: () => void): EditorSubmission {
  const showToast = useShowToast();
  const { error, submitRequest } = useSubmission();

  return {
    error,
    submitAndClose: (sendRequest, successMessage) =>
      submitRequest(sendRequest, () => {
        onClose();
        showToast({ message: successMessage });
      }),
  };
}
