// The name of a pin, set or board as a screen's heading. A long name takes a smaller size, so that it shows in full.
import { Text } from './Text';

const MAX_FULL_SIZE_LENGTH = 30;

export function NameHeading({ name, variant = 'title' }: { name: string; variant?: 'title' | 'subtitle' }) {
  return (
    <Text role="heading" variant={name.length > MAX_FULL_SIZE_LENGTH ? 'heading' : variant}>
      {name}
    </Text>
  );
}
