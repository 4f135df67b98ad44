// Opens the share sheet with the link to a page that previews something and leads into the app.
import { useServices } from './useServices';
import { useToast } from './useToast';

export interface ShareTarget {
  directory: 'pins' | 'sets' | 'boards' | 'collectors';
  id: string;
  title: string;
}

export function useShareLink(): (target: ShareTarget) => void {
  const { apiUrl, sharing } = useServices();
  const { showToast } = useToast();
  return ({ directory, id, title }) =>
    void sharing
      .shareLink(`${apiUrl}/share/${directory}/${id}`, title)
      .catch(() => showToast({ message: 'That couldn’t be shared. Please try again.', isError: true }));
}
