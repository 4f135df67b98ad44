// Account deletion, from the app and from the web.
import { defineRoute } from '../../http/define-route.ts';
import { deleteAccount } from './delete-account.ts';
import { confirmDeletion, DELETION_PATH, renderEmailPage, sendDeletionCode } from './deletion-pages.ts';

const DELETION_FORM_LIMIT = { name: 'deletion_forms_per_client', maxCount: 60, windowSeconds: 3_600 };

export const accountDeletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete my account',
    access: 'account',
    handle: (dependencies, { user }) => deleteAccount(dependencies, user.id),
  }),
  defineRoute({
    method: 'get',
    path: DELETION_PATH,
    operationId: 'getDeletionPage',
    summary: 'Show the web page that deletes an account',
    access: 'guest',
    responseMediaType: 'text/html',
    handle: () => renderEmailPage(),
  }),
  defineRoute({
    method: 'post',
    path: `${DELETION_PATH}/code`,
    operationId: 'submitDeletionEmail',
    summary: 'Take that page’s email address and send a code to it',
    access: 'guest',
    rateLimit: DELETION_FORM_LIMIT,
    responseMediaType: 'text/html',
    handle: async (dependencies, { context }) =>
      sendDeletionCode(dependencies, new URLSearchParams(await context.req.text())),
  }),
  defineRoute({
    method: 'post',
    path: DELETION_PATH,
    operationId: 'submitDeletionCode',
    summary: 'Take that page’s code and delete the account',
    access: 'guest',
    rateLimit: DELETION_FORM_LIMIT,
    responseMediaType: 'text/html',
    handle: async (dependencies, { context }) =>
      confirmDeletion(dependencies, new URLSearchParams(await context.req.text())),
  }),
];
