// An open report with its target, and the decisions that a moderator can take.
import { useLinkTo } from '@react-navigation/native';
import { XStack, YStack } from 'tamagui';
import type { Report, ReportDecision } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Thumbnail } from '../../components/Thumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { shortenName } from '../../utils/collectorLabels';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { REPORT_TARGETS } from '../../utils/reportLabels';
import { DECISIONS } from './decisions';

const PREVIEW_STYLE = {
  gap: '$sm',
  padding: '$md',
  borderRadius: '$field',
  backgroundColor: '$surfaceMuted',
} as const;

function TargetPreview({ target }: { target: NonNullable<Report['target']> }) {
  const linkTo = useLinkTo();
  const { title, text, imageUrl, owner, path } = target;
  const preview = (
    <>
      <XStack alignItems="center" gap="$md">
        {imageUrl && <Thumbnail url={imageUrl} />}
        <YStack flex={1}>
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          {owner && (
            <Text variant="caption" secondary>
              {joinDetails(shortenName(owner.displayName), owner.handle && `@${owner.handle}`)}
            </Text>
          )}
        </YStack>
        {path && <Icon name="chevron-forward" size="small" color="$textSecondary" />}
      </XStack>
      {text !== '' && (
        <Text variant="label" weight="regular">
          {text}
        </Text>
      )}
    </>
  );
  if (!path) return <YStack {...PREVIEW_STYLE}>{preview}</YStack>;
  return (
    <Touchable
      {...PREVIEW_STYLE}
      label={joinDetails(`Open ${title}`, owner?.displayName, text)}
      onPress={() => linkTo(path)}
    >
      {preview}
    </Touchable>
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
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$sm" rowGap="$xs">
        <Badge tone="warning" icon="flag" label={REPORT_TARGETS[targetType].name} />
        <Text variant="caption" secondary flexShrink={1}>
          {joinDetails(shortenName(reporter?.displayName ?? 'Automatic'), formatTimeAgo(createdAt, now()))}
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
