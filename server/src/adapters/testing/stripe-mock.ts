// A loopback stand-in for the parts of Stripe's API that the adapter calls, built from the SDK's types
// and documented errors. It shows that the adapter is consistent with them, not that Stripe accepts it.
import { randomUUID } from 'node:crypto';
import { type Context, Hono } from 'hono';
import { listenForHttp } from '../../http/http-server.ts';

type Parameters = Record<string, string | undefined>;

interface MockCharge {
  id: string;
  refunded: boolean;
  disputed: boolean;
  disputeStatus?: string;
  metadata: { orderId?: string };
}

interface MockSession {
  id: string;
  url: string;
  status: 'open' | 'complete' | 'expired';
  payment_status: 'paid' | 'unpaid';
  payment_intent: { latest_charge: MockCharge } | null;
  parameters: Parameters;
}

const MIN_SESSION_SECONDS = 30 * 60;

const refuseRequest = (context: Context, message: string) =>
  context.json({ error: { type: 'invalid_request_error', message } }, 400);

export async function startStripeMock() {
  const sessions = new Map<string, MockSession>();
  const charges = new Map<string, MockCharge>();
  const transferStatusByAccount = new Map<string, string>();
  const transfers: Parameters[] = [];
  const responsesByKey = new Map<string, Response>();
  const readParameters = async (context: Context) =>
    Object.fromEntries(new URLSearchParams(await context.req.text())) as Parameters;

  const app = new Hono()
    .use(async (context, next) => {
      const key = context.req.header('Idempotency-Key');
      const earlierResponse = key && responsesByKey.get(key);
      if (earlierResponse) return earlierResponse.clone();
      await next();
      if (key) responsesByKey.set(key, context.res.clone());
    })
    .post('/v1/checkout/sessions', async (context) => {
      const parameters = await readParameters(context);
      if (Number(parameters.expires_at) < Date.now() / 1000 + MIN_SESSION_SECONDS) {
        return refuseRequest(context, 'expires_at must be at least 30 minutes away');
      }
      const id = `cs_${randomUUID()}`;
      sessions.set(id, {
        id,
        url: `https://checkout.example/${id}`,
        status: 'open',
        payment_status: 'unpaid',
        payment_intent: null,
        parameters,
      });
      return context.json(sessions.get(id));
    })
    .get('/v1/checkout/sessions/:id', (context) => context.json(sessions.get(context.req.param('id'))))
    .post('/v1/checkout/sessions/:id/expire', (context) => {
      const session = sessions.get(context.req.param('id'));
      if (session?.status !== 'open') return refuseRequest(context, 'Only an open session can be expired');
      return context.json(Object.assign(session, { status: 'expired' }));
    })
    .get('/v1/charges/:id', (context) => context.json(charges.get(context.req.param('id'))))
    .get('/v1/disputes', (context) =>
      context.json({ data: [{ status: charges.get(context.req.query('charge') ?? '')?.disputeStatus }] }),
    )
    .post('/v1/refunds', async (context) => {
      const charge = charges.get((await readParameters(context)).charge ?? '');
      if (!charge || charge.refunded)
        return refuseRequest(context, 'The charge is unknown or already refunded');
      charge.refunded = true;
      return context.json({ id: `re_${randomUUID()}` });
    })
    .post('/v1/accounts', (context) => context.json({ id: `acct_${randomUUID()}` }))
    .get('/v1/accounts/:id', (context) =>
      context.json({
        capabilities: { transfers: transferStatusByAccount.get(context.req.param('id')) ?? 'inactive' },
      }),
    )
    .post('/v1/account_links', async (context) =>
      context.json({ url: `https://connect.example/${(await readParameters(context)).account}` }),
    )
    .get('/v1/transfers', (context) =>
      context.json({
        data: transfers.filter((transfer) => transfer.transfer_group === context.req.query('transfer_group')),
      }),
    )
    .post('/v1/transfers', async (context) => {
      const parameters = await readParameters(context);
      if (
        transferStatusByAccount.get(parameters.destination ?? '') !== 'active' ||
        !charges.has(parameters.source_transaction ?? '')
      ) {
        return refuseRequest(context, 'The destination or the source transaction is unusable');
      }
      transfers.push(parameters);
      return context.json({ id: `tr_${randomUUID()}` });
    });

  const httpServer = await listenForHttp(0, '127.0.0.1');
  httpServer.serve(app);

  return {
    url: `http://127.0.0.1:${httpServer.port}`,
    close: httpServer.close,
    sessions,
    transfers,
    /** Stripe forgets idempotency keys after a day. */
    expireIdempotencyKeys: () => responsesByKey.clear(),
    activateAccount: (accountId: string) => transferStatusByAccount.set(accountId, 'active'),
    paySession(sessionId: string): MockCharge {
      const session = sessions.get(sessionId);
      if (session?.status !== 'open') throw new Error(`Session ${sessionId} is not open`);
      const metadata = { orderId: session.parameters['payment_intent_data[metadata][orderId]'] };
      const charge = { id: `ch_${randomUUID()}`, refunded: false, disputed: false, metadata };
      charges.set(charge.id, charge);
      Object.assign(session, {
        status: 'complete',
        payment_status: 'paid',
        payment_intent: { latest_charge: charge },
      });
      return charge;
    },
  };
}
