// Reports how a write without a form of its own ended: an error toast, or an optional success toast.
import { getErrorMessage } from '../api/errors';
import { useToast, type Toast } from './useToast';

/** The returned function resolves to whether the request succeeded. */
export function useRequestToast() {
  const { showToast } = useToast();
  return async (request: { unwrap: () => Promise<unknown> }, successToast?: Toast): Promise<boolean> => {
    try {
      await request.unwrap();
      if (successToast) showToast(successToast);
      return true;
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return false;
    }
  };
}
