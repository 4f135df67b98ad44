// The moderators' queues and log. The server enforces the role; anyone else sees its refusal.
import { useState } from 'react';
import { View } from 'tamagui';
import { useGetModerationCountsQuery } from '../../api/generated';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { StackHeader } from '../../components/StackHeader';
import { AuditLog } from '../../views/moderation/AuditLog';
import { LocationQueue } from '../../views/moderation/LocationQueue';
import { PinQueue } from '../../views/moderation/PinQueue';
import { ReportQueue } from '../../views/moderation/ReportQueue';

const SECTIONS = { reports: ReportQueue, pins: PinQueue, spots: LocationQueue, log: AuditLog };

export function ModerationScreen() {
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('reports');
  const counts = useGetModerationCountsQuery(undefined, { refetchOnMountOrArgChange: true }).data;
  const Section = SECTIONS[sectionName];
  return (
    <Screen>
      <StackHeader title="Moderation" />
      <Segments
        segments={[
          { value: 'reports', label: 'Reports', count: counts?.reportCount || undefined },
          { value: 'pins', label: 'Pins', count: counts?.pinCount || undefined },
          { value: 'spots', label: 'Spots', count: counts?.locationCount || undefined },
          { value: 'log', label: 'Log' },
        ]}
        value={sectionName}
        onChange={setSectionName}
      />
      <View flex={1} paddingTop="$sm">
        <Section />
      </View>
    </Screen>
  );
}
