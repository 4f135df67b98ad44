// A conversation's messages in an inverted list, which loads earlier ones as it scrolls.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { View } from 'tamagui';
import type { Conversation } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SPACE } from '../../constants/theme';
import type { ThreadRow } from '../../store/messages/threadRows';
import { shortenName } from '../../utils/collectorLabels';
import { MessageRow } from './MessageRow';
import { useThread } from './useThread';

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SKELETON_WIDTHS = ['55%', '70%', '40%', '60%'] as const;

export function ThreadSkeleton() {
  return (
    <View flex={1} justifyContent="flex-end" padding="$lg">
      <Skeleton>
        {SKELETON_WIDTHS.map((width, index) => (
          <SkeletonBlock
            key={width}
            width={width}
            height="$touch"
            marginTop="$md"
            alignSelf={index % 2 === 0 ? 'flex-start' : 'flex-end'}
          />
        ))}
      </Skeleton>
    </View>
  );
}

export function Thread({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const { query, rows } = useThread(conversation);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const sendingKey = rows[0]?.outgoing && rows[0].key;
  useEffect(() => {
    if (sendingKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingKey]);

  const renderEmpty = () => (
    <ScrollBody isFullBleed>
      <EmptyState
        icon="chatbubble-outline"
        pin="popcorn"
        title={`Say hello to ${shortenName(conversation.peer.displayName)}`}
        message="Ask about a pin, or suggest a trade."
      >
        {conversation.canSend && (
          <Button
            label="Offer a trade"
            variant="secondary"
            onPress={() => navigation.navigate('TradeOffer', { collectorId: conversation.peer.id })}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
  const renderList = () => (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={(row) => row.key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
            void query.fetchNextPage();
        }}
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
          ) : null
        }
        renderItem={({ item, index }) => (
          <MessageRow row={item} isOwn={item.senderId !== conversation.peer.id} isLatest={index === 0} />
        )}
      />
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          label="Jump to latest"
          position="absolute"
          alignSelf="center"
          bottom="$md"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  );
  return (
    <View flex={1} position="relative" borderTopWidth={1} borderColor="$border">
      <QueryView query={query} subject="conversation" skeleton={<ThreadSkeleton />}>
        {rows.length > 0 ? renderList : renderEmpty}
      </QueryView>
    </View>
  );
}
