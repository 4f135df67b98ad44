// Opens a URL in another app, and says so where no app takes it.
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useServices();
  const { showToast } = useToast();
  return (url) =>
    void openUrl(url).catch(() =>
      showToast({ message: 'No app on this phone can open that.', isError: true }),
    );
}
