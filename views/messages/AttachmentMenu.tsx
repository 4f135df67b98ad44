// The composer's plus button: attaches a catalog pin, or a listing of either collector, or starts a trade offer.
import { useNavigation } from '@react-navigation/native';
import { usePinPagesInfiniteQuery } from '../../api/catalogPages';
import type { CollectorSummary } from '../../api/generated';
import { useListingPagesInfiniteQuery } from '../../api/marketPages';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { PagedList } from '../../components/PagedList';
import { PinImage } from '../../components/PinImage';
import { SearchSheet } from '../../components/SearchSheet';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppSelector } from '../../store/hooks';
import type { Attachment } from '../../store/messages/messagesSlice';
import { selectAccountId } from '../../store/session';
import { formatListingPrice } from '../../utils/listingLabels';
import { formatPinCaption } from '../../utils/pinLabels';

interface OptionsProps {
  query: string;
  onSelect: (card: Attachment) => void;
}

const NO_RESULTS = (
  <Text secondary centered padding="$xl">
    Nothing found.
  </Text>
);

function PinOptions({ query, onSelect }: OptionsProps) {
  return (
    <PagedList
      query={usePinPagesInfiniteQuery({ query: useDebouncedValue(query) || undefined })}
      onRefresh={undefined}
      empty={NO_RESULTS}
      renderItem={(pin) => (
        <ListRow
          label={pin.name}
          caption={formatPinCaption(pin)}
          leading={<PinImage pin={pin} width="$thumbnail" />}
          trailing={null}
          onPress={() => onSelect({ type: 'pin', pin })}
        />
      )}
    />
  );
}

function ListingOptions({ query, sellerId, onSelect }: OptionsProps & { sellerId: string }) {
  return (
    <PagedList
      query={useListingPagesInfiniteQuery({ sellerId, query: useDebouncedValue(query) || undefined })}
      onRefresh={undefined}
      empty={NO_RESULTS}
      renderItem={(listing) => (
        <ListRow
          label={listing.pin.name}
          caption={formatListingPrice(listing)}
          leading={<Thumbnail url={listing.thumbnailUrl} />}
          trailing={null}
          onPress={() => onSelect({ type: 'listing', listing })}
        />
      )}
    />
  );
}

export function AttachmentMenu({
  peer,
  onSelect,
}: {
  peer: CollectorSummary;
  onSelect: OptionsProps['onSelect'];
}) {
  const navigation = useNavigation();
  const accountId = useAppSelector(selectAccountId) ?? undefined;
  const menu = useDisclosure();
  const pickers = [
    { title: 'A pin', icon: 'sparkles-outline', sheet: useDisclosure(), sellerId: undefined },
    { title: 'One of my listings', icon: 'pricetag-outline', sheet: useDisclosure(), sellerId: accountId },
    { title: 'One of their listings', icon: 'pricetags-outline', sheet: useDisclosure(), sellerId: peer.id },
  ] as const;
  return (
    <>
      <IconButton icon="add" label="Attach" onPress={menu.open} />
      <MenuSheet
        {...menu.sheetProps}
        title="Add to your message"
        actions={[
          {
            label: 'A trade offer',
            icon: 'swap-horizontal',
            onPress: () => navigation.navigate('TradeOffer', { collectorId: peer.id }),
          },
          ...pickers.map(({ title, icon, sheet }) => ({ label: title, icon, onPress: sheet.open })),
        ]}
      />
      {pickers.map(({ title, sheet: { sheetProps }, sellerId }) => {
        function selectCard(card: Attachment) {
          sheetProps.onClose();
          onSelect(card);
        }
        return (
          <SearchSheet
            key={title}
            {...sheetProps}
            title={`Attach ${title.toLowerCase()}`}
            searchLabel={sellerId ? 'Search listings' : 'Search pins'}
            renderResults={(query) =>
              sellerId ? (
                <ListingOptions query={query} sellerId={sellerId} onSelect={selectCard} />
              ) : (
                <PinOptions query={query} onSelect={selectCard} />
              )
            }
          />
        );
      })}
    </>
  );
}
