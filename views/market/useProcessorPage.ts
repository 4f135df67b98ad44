// Opens one of the processor's pages, and refetches the market when the collector comes back from it.
import { invalidateTags } from '../../api/cache';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';

export function useProcessorPage(): (url: string) => Promise<void> {
  const { browser } = useServices();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  return async (url) => {
    try {
      await browser.openPage(url);
      dispatch(invalidateTags(['market']));
    } catch {
      showToast({ message: 'The page couldn’t be opened. Please try again.', isError: true });
    }
  };
}
