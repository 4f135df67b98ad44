// The collector's words and the icon for each category of notification.
import type { NotificationCategory } from '../api/generated';

export const NOTIFICATION_CATEGORIES = {
  message: { label: 'Messages', caption: 'When someone writes to you', icon: 'chatbubbles-outline' },
  iso_match: { label: 'ISO matches', caption: 'When a pin on your wishlist is listed', icon: 'star-outline' },
  comment: { label: 'Comments', caption: 'On your listings', icon: 'chatbox-ellipses-outline' },
  follower: { label: 'Followers', caption: 'When someone follows you', icon: 'person-add-outline' },
  order: { label: 'Orders', caption: 'Sales, shipping and refunds', icon: 'cube-outline' },
  trade: { label: 'Trades', caption: 'Offers and each step of a swap', icon: 'swap-horizontal' },
  moderation: {
    label: 'Suggestions and reports',
    caption: 'When a moderator decides',
    icon: 'shield-checkmark-outline',
  },
} as const satisfies Record<NotificationCategory, object>;
