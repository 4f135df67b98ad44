// The activity list, notification preferences and push tokens.
import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { countUnreadActivity, listActivity, markActivityRead } from './activity.ts';
import { getPreferences, savePreferences, savePushToken } from './push-settings.ts';
import { activityPageSchema, preferencesSchema, pushTokenSchema, unreadActivitySchema } from './schemas.ts';

export const activityRoutes = [
  defineRoute({
    method: 'get',
    path: '/activity',
    operationId: 'listActivity',
    summary: 'List my notifications, newest first',
    access: 'collector',
    query: pageQuerySchema,
    response: activityPageSchema,
    handle: ({ database }, { user, query }) => listActivity(database, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/activity/unread',
    operationId: 'countUnreadActivity',
    summary: 'Count my unread notifications',
    access: 'collector',
    response: unreadActivitySchema,
    handle: ({ database }, { user }) => countUnreadActivity(database, user.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/activity/unread',
    operationId: 'markActivityRead',
    summary: 'Mark all my notifications as read',
    access: 'collector',
    handle: ({ database, clock }, { user }) => markActivityRead(database, user.id, clock.now()),
  }),
];

export const pushRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    operationId: 'getNotificationPreferences',
    summary: 'Get the categories that are not pushed to me',
    access: 'collector',
    response: preferencesSchema,
    handle: ({ database }, { user }) => getPreferences(database, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/me/notification-preferences',
    operationId: 'saveNotificationPreferences',
    summary: 'Replace the categories that are not pushed to me',
    access: 'collector',
    allowsSuspended: true,
    body: preferencesSchema,
    response: preferencesSchema,
    handle: ({ database }, { user, body }) => savePreferences(database, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'savePushToken',
    summary: 'Register this session’s device for push notifications',
    access: 'collector',
    allowsSuspended: true,
    body: pushTokenSchema,
    handle: ({ database }, { user, body }) => savePushToken(database, user.sessionId, body),
  }),
];
