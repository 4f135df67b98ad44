// The app's real store in Node, with storage that survives a restart, a skewed clock and an unreliable network.
import type { CurrentUser } from '../../api/generated';
import { createMemoryServices } from '../../dev/createMemoryServices';
import type { Services } from '../../services/types';
import type { CollectionState } from '../../store/collection/types';
import { createStore } from '../../store/createStore';
import type { AppStore } from '../../store/rootReducer';
import { startSession } from '../../store/session';
import { syncCollection } from '../../store/sync/connectCollection';
import type { ApiClient } from '../support/apiClient';

export type NetworkFault = 'none' | 'dropRequest' | 'dropResponse' | 'repeatRequest' | 'dropPullResponse';

const realFetch = globalThis.fetch;

function createFaultyFetch(fault: NetworkFault): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    if (fault === 'dropRequest') throw new TypeError('The request was dropped.');
    if (fault === 'repeatRequest') await (await realFetch(request.clone())).arrayBuffer();
    const response = await realFetch(request);
    if (fault === 'dropResponse' || (fault === 'dropPullResponse' && request.url.endsWith('/pull'))) {
      await response.arrayBuffer();
      throw new TypeError('The response was dropped.');
    }
    return response;
  };
}

export class Device {
  readonly services: Services;
  store: AppStore;

  constructor(serverUrl: string, now: () => number = Date.now) {
    this.services = createMemoryServices({ apiUrl: serverUrl, now });
    this.store = createStore(this.services);
  }

  static async create(client: ApiClient, now?: () => number): Promise<Device> {
    const device = new Device(client.serverUrl, now);
    await device.signIn(client);
    return device;
  }

  get collection(): CollectionState {
    return this.store.getState().collection;
  }

  async signIn(client: ApiClient): Promise<void> {
    this.store.dispatch(
      startSession({ token: client.token ?? '', user: await client.get<CurrentUser>('/me') }),
    );
  }

  /** Only what is in storage survives. */
  restart(): void {
    this.store = createStore(this.services);
  }

  /** The fault applies to the whole process, so only one device may sync with a fault at a time. */
  async sync(fault: NetworkFault = 'none'): Promise<boolean> {
    globalThis.fetch = createFaultyFetch(fault);
    try {
      return await this.store.dispatch(syncCollection());
    } finally {
      globalThis.fetch = realFetch;
    }
  }
}
