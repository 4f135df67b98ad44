// A listing's comments in the order they were written, with the field that posts one.
import { useState } from 'react';
import { View, XStack, YStack } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { getErrorMessage } from '../../api/errors';
import {
  useCreateCommentMutation,
  useDeleteCommentMutation,
  type Comment,
  type Listing,
} from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { useCommentPagesInfiniteQuery } from '../../api/marketPages';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { ReportButton } from '../../components/ReportButton';
import { SectionHeader } from '../../components/SectionHeader';
import { RowsSkeleton } from '../../components/Skeleton';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACE } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { useRequestToast } from '../../hooks/useRequestToast';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import { formatTimeAgo } from '../../utils/dates';

/** Aligns a comment's text with its author's name. */
const BODY_INDENT = SIZE.chip + SPACE.md;

function CommentRow({ comment, sellerId }: { comment: Comment; sellerId: string }) {
  const { now } = useServices();
  const isOwn = useAppSelector(selectAccountId) === comment.author.id;
  const [deleteComment, { isLoading }] = useDeleteCommentMutation();
  const reportRequest = useRequestToast();
  const openProfile = useOpenProfile();
  const confirmation = useDisclosure();
  return (
    <YStack>
      <XStack alignItems="center" gap="$sm">
        <Touchable
          label={`Profile of ${comment.author.displayName}`}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="$md"
          minHeight="$touch"
          onPress={() => openProfile(comment.author.id)}
        >
          <Avatar collector={comment.author} size="small" />
          <YStack flex={1}>
            <XStack alignItems="center" gap="$sm">
              <Text variant="label" weight="semibold" numberOfLines={1} flexShrink={1}>
                {comment.author.displayName}
              </Text>
              {comment.author.id === sellerId && (
                <View>
                  <Badge tone="selected" label="Seller" />
                </View>
              )}
            </XStack>
            <Text variant="caption" secondary>
              {formatTimeAgo(comment.createdAt, now())}
            </Text>
          </YStack>
        </Touchable>
        {isOwn && (
          <IconButton
            icon="trash-outline"
            label="Delete my comment"
            variant="plain"
            disabled={isLoading}
            onPress={confirmation.open}
          />
        )}
        {!isOwn && <ReportButton variant="plain" targetType="comment" targetId={comment.id} />}
      </XStack>
      <Text paddingLeft={BODY_INDENT}>{comment.body}</Text>
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Delete your comment?"
        message="This can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => void reportRequest(deleteComment({ commentId: comment.id }))}
      />
    </YStack>
  );
}

function CommentComposer({ listing }: { listing: Listing }) {
  const isSeller = useAppSelector(selectAccountId) === listing.seller.id;
  const requireAccount = useRequireAccount();
  const [text, setText] = useState('');
  const [createComment, { isLoading, error }] = useCreateCommentMutation();

  async function postComment() {
    const result = await createComment({ listingId: listing.id, commentInput: { body: text } });
    if (!result.error) setText('');
  }

  return (
    <TextField
      label="Add a comment"
      placeholder={isSeller ? 'Reply to buyers' : 'Ask the seller'}
      value={text}
      onChangeText={setText}
      maxLength={LIMITS.commentLength}
      error={error && getErrorMessage(error)}
      trailing={
        <SubmitButton
          label="Post"
          variant="link"
          disabled={text.trim() === ''}
          isLoading={isLoading}
          onPress={() => requireAccount(() => void postComment())}
        />
      }
    />
  );
}

export function ListingComments({ listing }: { listing: Listing }) {
  const query = useCommentPagesInfiniteQuery({ listingId: listing.id }, ALWAYS_REFETCH);
  const comments = query.currentData?.pages.flatMap((page) => page.items).reverse();
  return (
    <YStack gap="$md">
      <SectionHeader title="Comments" />
      {query.hasNextPage && (
        <Button
          label="Show earlier comments"
          variant="link"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {!comments && query.isFetching && <RowsSkeleton rowCount={1} />}
      {comments?.length === 0 && <Text secondary>No comments yet. Anyone can read what you post here.</Text>}
      {comments?.map((comment) => (
        <CommentRow key={comment.id} comment={comment} sellerId={listing.seller.id} />
      ))}
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      <CommentComposer listing={listing} />
    </YStack>
  );
}
