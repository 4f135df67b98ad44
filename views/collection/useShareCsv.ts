// Opens the share sheet with a CSV file, and says so if that fails.
import type { CsvFile } from '../../api/generated';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

export function useShareCsv(): (file: CsvFile) => Promise<void> {
  const { sharing } = useServices();
  const { showToast } = useToast();
  return ({ fileName, content }) =>
    sharing
      .shareCsvFile(fileName, content)
      .catch(() => showToast({ message: 'The file couldn’t be shared. Try again.', isError: true }));
}
