// A scan that got no answer. The photo is kept, so Retry sends the same one.
import { useNavigation } from '@react-navigation/native';
import { getErrorBody, getErrorMessage, isConnectionError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useCountdown } from '../../hooks/useCountdown';

interface ScanFailureProps {
  error: unknown;
  onRetry: () => void;
  onScanAgain: () => void;
}

function describeFailure(error: unknown) {
  if (isConnectionError(error)) {
    return {
      title: 'You’re offline',
      icon: 'cloud-offline-outline',
      message: 'Your photo is still here. Try again when you have a signal.',
    } as const;
  }
  if (getErrorBody(error)?.code === 'rate_limited') {
    return {
      title: 'One moment',
      icon: 'hourglass-outline',
      message: 'Scans are unlimited, but only 30 go through in a minute.',
    } as const;
  }
  return {
    title: 'The scan didn’t finish',
    icon: 'alert-circle-outline',
    message: getErrorMessage(error),
  } as const;
}

export function ScanFailure({ error, onRetry, onScanAgain }: ScanFailureProps) {
  const navigation = useNavigation();
  const { title, icon, message } = describeFailure(error);
  const { remainingSeconds } = useCountdown(getErrorBody(error)?.retryAfterSeconds);
  return (
    <>
      <SectionHeader title={title} action={{ label: 'Scan again', onPress: onScanAgain }} />
      <Notice tone="warning" icon={icon} message={message} />
      <Button
        label={remainingSeconds > 0 ? `Try again in ${remainingSeconds} s` : 'Try again'}
        icon="refresh"
        marginTop="$xs"
        disabled={remainingSeconds > 0}
        onPress={onRetry}
      />
      {!isConnectionError(error) && (
        <Button
          label="Search the catalog"
          icon="search"
          variant="secondary"
          onPress={() => navigation.navigate('Search')}
        />
      )}
    </>
  );
}
