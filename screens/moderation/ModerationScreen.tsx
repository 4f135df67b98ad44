// The moderators' queues and log. The server enforces the role; anyone else who follows a link is told so.
import { useState } from 'react';
import { View } from 'tamagui';
import { useGetModerationCountsQuery } from '../../api/generated';
import { AccountScreen } from '../../components/AccountScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session';
import { AuditLog } from '../../views/moderation/AuditLog';
import { LocationQueue } from '../../views/moderation/LocationQueue';
import { PinQueue } from '../../views/moderation/PinQueue';
import { ReportQueue } from '../../views/moderation/ReportQueue';

const SECTIONS = { reports: ReportQueue, pins: PinQueue, spots: LocationQueue, log: AuditLog };

const GUEST_STATE = {
  title: 'For moderators',
  message: 'Sign in with a moderator’s account to see the queues.',
};

function ModerationSections() {
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('reports');
  const counts = useGetModerationCountsQuery(undefined, { refetchOnMountOrArgChange: true }).data;
  const Section = SECTIONS[sectionName];
  return (
    <>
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
    </>
  );
}

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const isModerator = useAppSelector(selectCurrentUser)?.role === 'moderator';
  return (
    <AccountScreen title="Moderation" guestState={GUEST_STATE}>
      {isModerator ? (
        <ModerationSections />
      ) : (
        <ScrollBody isFullBleed>
          <EmptyState
            icon="lock-closed-outline"
            pin="owl"
            material="green"
            title="For moderators"
            message="To tell them about something, use Report where you see it."
          >
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollBody>
      )}
    </AccountScreen>
  );
}
