// The screen of every route that a guest or a collector can open. The first is where the app starts.
import type { ComponentType } from 'react';
import { BoardPinPickerScreen } from '../screens/collection/BoardPinPickerScreen';
import { BoardScreen } from '../screens/collection/BoardScreen';
import { ImportScreen } from '../screens/collection/ImportScreen';
import { SpreadsheetsScreen } from '../screens/collection/SpreadsheetsScreen';
import { ActivityScreen } from '../screens/community/ActivityScreen';
import { FollowsScreen } from '../screens/community/FollowsScreen';
import { PinTradersScreen } from '../screens/community/PinTradersScreen';
import { ProfileScreen } from '../screens/community/ProfileScreen';
import { PublicBoardScreen } from '../screens/community/PublicBoardScreen';
import { AlmostCompleteScreen } from '../screens/discover/AlmostCompleteScreen';
import { BrowseScreen } from '../screens/discover/BrowseScreen';
import { CharacterDetailScreen } from '../screens/discover/CharacterDetailScreen';
import { NewReleasesScreen } from '../screens/discover/NewReleasesScreen';
import { PhotoViewerScreen } from '../screens/discover/PhotoViewerScreen';
import { PinDetailScreen } from '../screens/discover/PinDetailScreen';
import { SearchScreen } from '../screens/discover/SearchScreen';
import { SeriesDetailScreen } from '../screens/discover/SeriesDetailScreen';
import { SetDetailScreen } from '../screens/discover/SetDetailScreen';
import { LocationFormScreen } from '../screens/map/LocationFormScreen';
import { TradingMapScreen } from '../screens/map/TradingMapScreen';
import { CartScreen } from '../screens/market/CartScreen';
import { CheckoutScreen } from '../screens/market/CheckoutScreen';
import { ChooseListingPinScreen } from '../screens/market/ChooseListingPinScreen';
import { CreateListingScreen } from '../screens/market/CreateListingScreen';
import { EditListingScreen } from '../screens/market/EditListingScreen';
import { ListingScreen } from '../screens/market/ListingScreen';
import { MyListingsScreen } from '../screens/market/MyListingsScreen';
import { OrderScreen } from '../screens/market/OrderScreen';
import { OrdersScreen } from '../screens/market/OrdersScreen';
import { PayoutsScreen } from '../screens/market/PayoutsScreen';
import { PinListingsScreen } from '../screens/market/PinListingsScreen';
import { ShippingSettingsScreen } from '../screens/market/ShippingSettingsScreen';
import { ConversationScreen } from '../screens/messages/ConversationScreen';
import { ConversationsScreen } from '../screens/messages/ConversationsScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { MySuggestionsScreen } from '../screens/moderation/MySuggestionsScreen';
import { ReviewSuggestionScreen } from '../screens/moderation/ReviewSuggestionScreen';
import { SuggestPinScreen } from '../screens/moderation/SuggestPinScreen';
import { RecentScansScreen } from '../screens/scan/RecentScansScreen';
import { ScanDetailScreen } from '../screens/scan/ScanDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BlockedCollectorsScreen } from '../screens/settings/BlockedCollectorsScreen';
import { CommunityRulesScreen } from '../screens/settings/CommunityRulesScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SharingScreen } from '../screens/settings/SharingScreen';
import { TradeAddressScreen } from '../screens/trades/TradeAddressScreen';
import { TradeOfferScreen } from '../screens/trades/TradeOfferScreen';
import { TradeScreen } from '../screens/trades/TradeScreen';
import { TradesScreen } from '../screens/trades/TradesScreen';
import { Tabs } from './Tabs';
import type { RootParamList, ScreenProps } from './types';

export type ScreenName = Exclude<keyof RootParamList, 'Auth'>;

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Tabs,

  Search: SearchScreen,
  NewReleases: NewReleasesScreen,
  AlmostComplete: AlmostCompleteScreen,
  Browse: BrowseScreen,
  PinDetail: PinDetailScreen,
  SetDetail: SetDetailScreen,
  SeriesDetail: SeriesDetailScreen,
  CharacterDetail: CharacterDetailScreen,
  PhotoViewer: PhotoViewerScreen,

  Board: BoardScreen,
  BoardPinPicker: BoardPinPickerScreen,

  Spreadsheets: SpreadsheetsScreen,
  Import: ImportScreen,

  RecentScans: RecentScansScreen,
  ScanDetail: ScanDetailScreen,

  Activity: ActivityScreen,
  Profile: ProfileScreen,
  Follows: FollowsScreen,
  PublicBoard: PublicBoardScreen,
  PinTraders: PinTradersScreen,
  Conversations: ConversationsScreen,
  Conversation: ConversationScreen,

  SuggestPin: SuggestPinScreen,
  MySuggestions: MySuggestionsScreen,
  Moderation: ModerationScreen,
  ReviewSuggestion: ReviewSuggestionScreen,

  TradingMap: TradingMapScreen,
  LocationForm: LocationFormScreen,

  PinListings: PinListingsScreen,
  Listing: ListingScreen,
  ChooseListingPin: ChooseListingPinScreen,
  CreateListing: CreateListingScreen,
  EditListing: EditListingScreen,
  MyListings: MyListingsScreen,
  ShippingSettings: ShippingSettingsScreen,
  Payouts: PayoutsScreen,
  Cart: CartScreen,
  Checkout: CheckoutScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,

  Trades: TradesScreen,
  Trade: TradeScreen,
  TradeOffer: TradeOfferScreen,
  TradeAddress: TradeAddressScreen,

  Settings: SettingsScreen,
  Sharing: SharingScreen,
  BlockedCollectors: BlockedCollectorsScreen,
  NotificationSettings: NotificationSettingsScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
  CommunityRules: CommunityRulesScreen,
  EditProfile: EditProfileScreen,
};
