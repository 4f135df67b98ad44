// Asks for my rating of the other side of a completed trade or order, and then shows it.
import { YStack } from 'tamagui';
import {
  useGetOwnRatingQuery,
  useRatePartnerMutation,
  type CollectorSummary,
  type RatingSubjectType,
} from '../api/generated';
import { shortenName } from '../utils/collectorLabels';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { ConfirmedAction } from './ConfirmedAction';
import { ErrorNotice, Notice } from './Notice';
import { Text } from './Text';

const CHOICES = [
  { isPositive: false, label: 'Negative', icon: 'thumbs-down-outline', variant: 'outline' },
  { isPositive: true, label: 'Positive', icon: 'thumbs-up-outline', variant: 'secondary' },
] as const;

interface RatingCardProps {
  subjectType: RatingSubjectType;
  subjectId: string;
  partner: CollectorSummary;
}

export function RatingCard({ partner, ...subject }: RatingCardProps) {
  const { currentData: rating, error, refetch } = useGetOwnRatingQuery(subject);
  const [ratePartner, { isLoading }] = useRatePartnerMutation();
  const name = shortenName(partner.displayName);
  const isPartnerDeleted = partner.handle === '';
  if (isPartnerDeleted) return null;
  if (!rating) return <ErrorNotice error={error} onRetry={refetch} />;
  if (rating.isPositive !== null) {
    return (
      <Notice
        tone={rating.isPositive ? 'success' : 'muted'}
        icon={rating.isPositive ? 'thumbs-up' : 'thumbs-down'}
        message={`You gave ${name} a ${rating.isPositive ? 'positive' : 'negative'} rating.`}
      />
    );
  }
  return (
    <Card gap="$md">
      <YStack>
        <Text role="heading" weight="semibold">
          How did it go with {name}?
        </Text>
        <Text variant="caption" secondary>
          Your rating helps other collectors know who to trust.
        </Text>
      </YStack>
      <ButtonRow>
        {CHOICES.map(({ isPositive, ...buttonProps }) => (
          <ConfirmedAction
            key={buttonProps.label}
            {...buttonProps}
            compact
            flexGrow={1}
            disabled={isLoading}
            question={{
              title: `Give a ${buttonProps.label.toLowerCase()} rating?`,
              message: `It counts on ${name}’s profile, and can’t be changed.`,
              confirmLabel: 'Send rating',
              isDestructive: !isPositive,
            }}
            sendRequest={() => ratePartner({ ...subject, ratingInput: { isPositive } })}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
