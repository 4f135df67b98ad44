// Replaces content that could not be loaded: offline, not found, or an error with Retry.
import { useNavigation } from '@react-navigation/native';
import { getErrorCode, getErrorMessage, isConnectionError } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** What was being loaded, in the collector's words: "pin", "listing". */
  subject?: string;
}

function OfflineState({ onRetry }: { onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      pin="owl"
      material="navy"
      title="You’re offline"
      message="This needs a connection. Your collection, boards and wishlist still work."
    >
      <Button label="Try again" variant="secondary" onPress={() => void onRetry()} />
    </EmptyState>
  );
}

export function NotFoundState({ subject }: { subject: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="help"
      pin="ghost"
      material="plum"
      title={`We can’t find that ${subject}`}
      message="It may have been removed, or the link may be out of date."
    >
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry, subject = 'page' }: ErrorStateProps) {
  if (isConnectionError(error)) return <OfflineState onRetry={onRetry} />;
  if (getErrorCode(error) === 'not_found') return <NotFoundState subject={subject} />;
  return (
    <EmptyState
      icon="alert"
      pin="rocket"
      material="navy"
      title="That didn’t load"
      message={getErrorMessage(error)}
    >
      <Button label="Try again" variant="secondary" onPress={() => void onRetry()} />
    </EmptyState>
  );
}
