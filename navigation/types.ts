// The routes and their parameters. Any layer may import this file.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Pin, PinSuggestion, TradeOffer, TradingLocation } from '../api/generated';
import type { Region } from '../utils/geography';

export type TabParamList = {
  Discover: undefined;
  Collection: undefined;
  Scan: undefined;
  Market: undefined;
  Community: { segment?: string } | undefined;
};

export type AuthParamList = {
  SignIn: undefined;
  EmailSignIn: undefined;
  VerifyCode: { email: string; resendAfterSeconds: number };
  ProfileSetup: undefined;
};

export type RootParamList = {
  Auth: NavigatorScreenParams<AuthParamList> | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Search: { query?: string } | undefined;
  NewReleases: undefined;
  AlmostComplete: undefined;
  Browse: { kind?: 'set' | 'series' | 'character' } | undefined;
  PinDetail: { pinId: string };
  SetDetail: { setId: string };
  SeriesDetail: { seriesId: string };
  CharacterDetail: { characterId: string };
  PhotoViewer: { title: string; urls: string[]; initialIndex: number };

  Board: { boardId: string };
  BoardPinPicker: { boardId: string; mode: 'add' | 'remove' };

  Spreadsheets: undefined;
  Import: { uri: string; name: string };

  RecentScans: undefined;
  ScanDetail: { scanId: string };

  Activity: undefined;
  Profile: { collectorId: string };
  Follows: { collectorId: string; relation: 'followers' | 'following' };
  PublicBoard: { boardId: string };
  PinTraders: { pin: Pin };
  Conversations: undefined;
  Conversation: { conversationId: string };

  SuggestPin: { photoUri?: string; name?: string; pinId?: string };
  MySuggestions: undefined;
  Moderation: undefined;
  ReviewSuggestion: { suggestion: PinSuggestion };

  TradingMap: { locationId?: string } | undefined;
  /** A region to suggest a spot in, or a spot for a moderator to edit. */
  LocationForm: { region: Region } | { location: TradingLocation };

  PinListings: { pinId: string };
  Listing: { listingId: string };
  ChooseListingPin: undefined;
  CreateListing: { pinId: string };
  EditListing: { listingId: string };
  MyListings: undefined;
  ShippingSettings: undefined;
  Payouts: undefined;
  Cart: undefined;
  Checkout: { sellerId: string };
  Orders: { role?: 'buyer' | 'seller' } | undefined;
  Order: { orderId: string };

  Trades: undefined;
  Trade: { tradeId: string };
  TradeOffer: { collectorId: string; counteredOffer?: TradeOffer };
  TradeAddress: { tradeId: string };

  Settings: undefined;
  Sharing: undefined;
  BlockedCollectors: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  About: undefined;
  CommunityRules: undefined;
  EditProfile: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;
export type AuthScreenProps<Name extends keyof AuthParamList> = StackScreenProps<AuthParamList, Name>;

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
