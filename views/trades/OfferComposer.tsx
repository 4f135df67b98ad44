// Picks pins from both sides' lists, and sends the offer to the conversation.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { View } from 'tamagui';
import { ALWAYS_REFETCH } from '../../api/cache';
import { useCreateOfferMutation, type CollectorSummary, type TradeOffer } from '../../api/generated';
import { LIMITS } from '../../api/generatedLimits';
import { useTradablePinPagesInfiniteQuery } from '../../api/tradePages';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footer } from '../../components/Footer';
import { ErrorNotice, Notice, OfflineNotice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { describeTerms, TradeTerms } from '../../components/trades/TradeTerms';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { useRefetchOnCollectionChange } from '../../hooks/useRefetchOnCollectionChange';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../store/hooks';
import { selectAccountId } from '../../store/session';
import type { TradeUnits } from '../../utils/tradeLabels';
import {
  createDraft,
  findDraftItem,
  setDraftQuantity,
  toOfferTerms,
  type DraftSide,
  type OfferDraft,
} from './offerDraft';
import { OfferReview } from './OfferReview';
import { TradablePinGrid } from './TradablePinGrid';

interface OfferComposerProps {
  partner: CollectorSummary;
  counteredOffer?: TradeOffer;
}

/** On a shorter screen, the footer's pictures would leave too little room for the grid. */
const MIN_HEIGHT_FOR_TERMS = 640;

export function OfferComposer({ partner, counteredOffer }: OfferComposerProps) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { showToast } = useToast();
  const accountId = useAppSelector(selectAccountId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isStacked = useIsStackedLayout();
  const hasRoomForTerms =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_TERMS && !isKeyboardVisible && !isStacked;
  const review = useDisclosure();
  const [draft, setDraft] = useState(() => createDraft(accountId, counteredOffer));
  // Null until the first edit. Each edit makes a new one, so only a retry of the same terms repeats it.
  const [clientId, setClientId] = useState<string | null>(null);
  const [side, setSide] = useState<DraftSide>('receivedItems');
  const [searchText, setSearchText] = useState('');
  const [createOffer, { data: sentTrade, error, isLoading, reset }] = useCreateOfferMutation();

  const listArgs = { collectorId: partner.id, query: useDebouncedValue(searchText.trim()) || undefined };
  const queries = {
    givenItems: useTradablePinPagesInfiniteQuery({ ...listArgs, side: 'own' }, ALWAYS_REFETCH),
    receivedItems: useTradablePinPagesInfiniteQuery({ ...listArgs, side: 'partner' }, ALWAYS_REFETCH),
  };
  useRefetchOnCollectionChange('trades');

  // Leaving waits for the render that turns the discard guard off.
  useEffect(() => {
    if (sentTrade)
      navigation.dispatch(StackActions.popTo('Conversation', { conversationId: sentTrade.conversationId }));
  }, [sentTrade, navigation]);

  function changeDraft(nextDraft: OfferDraft) {
    if (isLoading) return;
    setDraft(nextDraft);
    setClientId(createId());
    reset();
  }

  function togglePin(units: TradeUnits) {
    const isSelected = findDraftItem(draft[side], units) !== undefined;
    if (!isSelected && draft[side].length >= LIMITS.tradeItemCount) {
      return showToast({
        message: `An offer holds up to ${LIMITS.tradeItemCount} pins a side.`,
        isError: true,
      });
    }
    changeDraft(setDraftQuantity(draft, side, units, isSelected ? 0 : 1));
  }

  function showSide(nextSide: DraftSide) {
    setSide(nextSide);
    setSearchText('');
  }

  function openReview() {
    Keyboard.dismiss();
    setSearchText('');
    review.open();
  }

  function getAvailableQuantity(itemSide: DraftSide, units: TradeUnits): number {
    const listedItems = queries[itemSide].data?.pages.flatMap((page) => page.items) ?? [];
    return (findDraftItem(listedItems, units) ?? units).quantity;
  }

  async function sendOffer(offerClientId: string) {
    const ids = { clientId: offerClientId, recipientId: partner.id, counteredTradeId: counteredOffer?.id };
    if ((await createOffer({ offerInput: { ...toOfferTerms(draft), ...ids } })).data)
      review.sheetProps.onClose();
  }

  const otherSide = side === 'givenItems' ? 'receivedItems' : 'givenItems';
  const isComplete = draft.givenItems.length > 0 && draft.receivedItems.length > 0;
  return (
    <>
      <Segments
        segments={[
          { value: 'givenItems', label: 'Your pins', count: draft.givenItems.length || undefined },
          { value: 'receivedItems', label: 'Their pins', count: draft.receivedItems.length || undefined },
        ]}
        value={side}
        onChange={showSide}
      />
      <View paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$md">
        <SearchField label="Search pins for trade" value={searchText} onChangeText={setSearchText} />
      </View>
      <TradablePinGrid
        key={side}
        query={queries[side]}
        isOwn={side === 'givenItems'}
        isSearching={listArgs.query !== undefined}
        partnerName={partner.displayName}
        selectedItems={draft[side]}
        onToggle={togglePin}
      />
      <Footer>
        {hasRoomForTerms && (
          <View accessible aria-label={describeTerms(draft)} paddingBottom="$xs">
            <TradeTerms {...draft} />
          </View>
        )}
        {draft[side].length > 0 && !isComplete ? (
          <Button
            label={otherSide === 'givenItems' ? 'Pick what you give' : 'Pick what you get'}
            onPress={() => showSide(otherSide)}
          />
        ) : (
          <Button label="Review offer" disabled={!isComplete} onPress={openReview} />
        )}
      </Footer>
      <Sheet {...review.sheetProps}>
        <OfferReview
          partnerName={partner.displayName}
          draft={draft}
          onChange={changeDraft}
          getAvailableQuantity={getAvailableQuantity}
          footer={
            <>
              <OfflineNotice />
              <ErrorNotice error={error} />
              {clientId === null && (
                <Notice
                  tone="muted"
                  message="These are the same terms. Change something, or go back and accept."
                />
              )}
              <SubmitButton
                label={counteredOffer ? 'Send counter-offer' : 'Send offer'}
                disabled={!isComplete || clientId === null}
                isLoading={isLoading}
                onPress={() => clientId && void sendOffer(clientId)}
              />
            </>
          }
        />
      </Sheet>
      <DiscardGuard
        isActive={clientId !== null && !sentTrade && draft.givenItems.length + draft.receivedItems.length > 0}
      />
    </>
  );
}
