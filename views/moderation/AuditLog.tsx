// What moderators have done, newest first. A suspension is lifted from its entry.
import { XStack, YStack } from 'tamagui';
import { useReinstateCollectorMutation, type AuditEntry } from '../../api/generated';
import { useAuditPagesInfiniteQuery } from '../../api/moderationPages';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useRequestToast } from '../../hooks/useRequestToast';
import { useServices } from '../../hooks/useServices';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { AUDIT_VERBS } from './decisions';

/** Enough of an id to find the row in the database. */
const SHORT_ID_LENGTH = 8;

function AuditRow({ entry }: { entry: AuditEntry }) {
  const { now } = useServices();
  const [reinstateCollector] = useReinstateCollectorMutation();
  const reportRequest = useRequestToast();
  const { moderator, action, targetType, targetId, subject, isSubjectSuspended, createdAt } = entry;
  return (
    <XStack alignItems="center" gap="$md" paddingVertical={10}>
      <Avatar collector={moderator} size="small" />
      <YStack flex={1}>
        <Text>
          <Text weight="semibold">{moderator.displayName}</Text> {AUDIT_VERBS[action]}{' '}
          {targetType === 'order' ? 'an' : 'a'} {targetType}
        </Text>
        <Text variant="caption" secondary>
          {joinDetails(
            subject?.displayName,
            formatTimeAgo(createdAt, now()),
            `#${targetId.slice(0, SHORT_ID_LENGTH)}`,
          )}
        </Text>
      </YStack>
      {action === 'suspend' && subject && isSubjectSuspended && (
        <Button
          compact
          variant="outline"
          label="Lift"
          paddingHorizontal="$lg"
          accessibilityLabel={`Lift the suspension of ${subject.displayName}`}
          onPress={() =>
            void reportRequest(reinstateCollector({ userId: subject.id }), { message: 'Suspension lifted' })
          }
        />
      )}
    </XStack>
  );
}

export function AuditLog() {
  return (
    <PagedList
      query={useAuditPagesInfiniteQuery()}
      empty={
        <EmptyState
          icon="reader-outline"
          pin="owl"
          material="green"
          title="Nothing logged yet"
          message="Every moderator’s decision is recorded here."
        />
      }
      renderItem={(entry) => <AuditRow entry={entry} />}
    />
  );
}
