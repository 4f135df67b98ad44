// An open report with its target, and the decisions that a moderator can take.
import { useLinkTo } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { Report, ReportDecision } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Thumbnail } from '../../components/Thumbnail';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { REPORT_TARGETS } from '../../utils/reportLabels';
import { DECISIONS } from './decisions';

function TargetPreview({ target }: { target: NonNullable<Report['target']> }) {
  const linkTo = useLinkTo();
  const { title, text, imageUrl, owner, path } = target;
  return (
    <XStack gap="$md" padding="$md" borderRadius="$field" backgroundColor="$surfaceMuted">
      {imageUrl && <Thumbnail url={imageUrl} />}
      <YStack flex={1}>
        <Text weight="semibold">{title}</Text>
        {owner && (
          <Text variant="caption" secondary>
            {joinDetails(owner.displayName, owner.handle && `@${owner.handle}`)}
          </Text>
        )}
        {text !== '' && (
          <Text variant="label" weight="regular" marginTop="$xs">
            {text}
          </Text>
        )}
      </YStack>
      {path && (
        <Button
          variant="link"
          label="Open"
          accessibilityLabel={`Open ${title}`}
          alignSelf="flex-start"
          onPress={() => linkTo(path)}
        />
      )}
    </XStack>
  );
}

export function ReportCard({
  report,
  onDecide,
}: {
  report: Report;
  onDecide: (decision: ReportDecision) => void;
}) {
  const { now } = useServices();
  const { targetType, target, reporter, reason, createdAt, decisions } = report;
  return (
    <Card role="group" aria-label={`Report: ${reason}`} gap="$md" marginBottom="$md">
      <XStack alignItems="center" gap="$sm">
        <Badge tone="warning" icon="flag" label={REPORT_TARGETS[targetType].name} />
        <Text variant="caption" secondary flex={1} numberOfLines={1} textAlign="right">
          {joinDetails(reporter?.displayName ?? 'Automatic', formatTimeAgo(createdAt, now()))}
        </Text>
      </XStack>
      <Text weight="medium">{reason}</Text>
      {target ? (
        <TargetPreview target={target} />
      ) : (
        <Text secondary>What was reported no longer exists.</Text>
      )}
      <XStack gap="$sm" flexWrap="wrap">
        {decisions.map((decision) => (
          <Button
            key={decision}
            compact
            flexGrow={1}
            variant={DECISIONS[decision].variant}
            label={DECISIONS[decision].label}
            onPress={() => onDecide(decision)}
          />
        ))}
      </XStack>
    </Card>
  );
}
