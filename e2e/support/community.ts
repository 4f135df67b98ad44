// Arranges collectors and conversations through the API, and controls a page's message socket.
import type { Page, WebSocketRoute } from '@playwright/test';
import type { Conversation, CurrentUser } from '../../api/generated';
import { tapButton } from './actions';
import { createUniqueHandle, type ApiClient } from './apiClient';

/** A new collector's display name is their handle. */
export async function signInCollector(api: ApiClient, handle = createUniqueHandle()) {
  const client = await api.signIn(handle);
  return { client, handle, id: (await client.get<CurrentUser>('/me')).id };
}

export async function createConversation(api: ApiClient) {
  const [first, second] = await Promise.all([signInCollector(api), signInCollector(api)]);
  const { id } = await first.client.post<Conversation>('/conversations', { collectorId: second.id });
  return { first, second, path: `/conversations/${id}` };
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^Message / });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await tapButton(page, 'Send');
}

/** Pass `prepare` to `openApp`. `dropsFrames` loses what the server sends, and `isDown` refuses connections. */
export function createSocketProxy() {
  let openRoute: WebSocketRoute | undefined;
  const proxy = {
    isDown: false,
    dropsFrames: false,
    disconnect: async () => openRoute?.close(),
    prepare: (page: Page) =>
      page.routeWebSocket(/\/socket$/, (route) => {
        if (proxy.isDown) return route.close();
        openRoute = route;
        route.connectToServer().onMessage((frame) => {
          if (!proxy.dropsFrames) route.send(frame);
        });
      }),
  };
  return proxy;
}
