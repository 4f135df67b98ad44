// Maps links such as lanyard://pins/ID to routes.
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootParamList } from './types';

export function createLinking(): LinkingOptions<RootParamList> {
  return {
    prefixes: [createURL('/')],
    config: {
      // A link from a cold start still has the tabs under it to go back to.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Discover: 'discover',
            Collection: 'collection',
            Scan: 'scan',
            Market: 'market',
            Community: 'community',
          },
        },
        Search: 'search',
        NewReleases: 'new-releases',
        Browse: 'browse',
        PinDetail: 'pins/:pinId',
        SetDetail: 'sets/:setId',
        SeriesDetail: 'series/:seriesId',
        CharacterDetail: 'characters/:characterId',
        Board: 'collection/boards/:boardId',
        BoardPinPicker: 'collection/boards/:boardId/:mode',
        Spreadsheets: 'spreadsheets',
        RecentScans: 'scans',
        ScanDetail: 'scans/:scanId',
        Activity: 'activity',
        Profile: 'collectors/:collectorId',
        PublicBoard: 'boards/:boardId',
        Conversations: 'conversations',
        Conversation: 'conversations/:conversationId',
        TradingMap: 'map',
        PinListings: 'pins/:pinId/listings',
        Listing: 'listings/:listingId',
        MyListings: 'my-listings',
        ShippingSettings: 'shipping',
        Payouts: 'payouts',
        Cart: 'cart',
        Orders: 'orders',
        Order: 'orders/:orderId',
        Trades: 'trades',
        Trade: 'trades/:tradeId',
        Settings: 'settings',
        About: 'about',
        CommunityRules: 'rules',
        MySuggestions: 'suggestions',
        Moderation: 'moderation',
      },
    },
  };
}
