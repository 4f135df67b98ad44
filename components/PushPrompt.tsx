// Offers notifications where their use is plain. The system's own prompt appears only after a tap here.
import { usePushPermission } from '../hooks/usePushPermission';
import { useServices } from '../hooks/useServices';
import { Notice } from './Notice';

interface PushPromptProps {
  /** What the collector would be told about: "Know when Theo replies." */
  message: string;
  /** Also shows after a refusal, with the way to the system's Settings. */
  showsWhenDenied?: boolean;
}

export function PushPrompt({ message, showsWhenDenied = false }: PushPromptProps) {
  const { systemSettings } = useServices();
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'undetermined') {
    return (
      <Notice
        tone="selected"
        icon="notifications-outline"
        message={message}
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission !== 'denied' || !showsWhenDenied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off for Lanyard on this phone."
      action={{ label: 'Settings', onPress: () => void systemSettings.open() }}
    />
  );
}
