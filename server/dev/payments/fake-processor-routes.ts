// The fake processor's hosted pages: payment, and payout setup.
import { z } from '@hono/zod-openapi';
import { html } from 'hono/html';
import { formatMoney } from '../../src/format-money.ts';
import { renderPage } from '../../src/html/render-page.ts';
import { defineRoute, type Route } from '../../src/http/define-route.ts';
import type { FakeProcessor } from './fake-processor.ts';

const PAGE_ROUTE = {
  access: 'guest',
  params: z.object({ reference: z.string().regex(/^[\w-]+$/) }),
  responseMediaType: 'text/html',
} as const;

const TEST_NOTE = html`<p class="secondary">Test mode. No card is charged and no money moves.</p>`;

async function renderPaymentPage(
  fake: FakeProcessor,
  paymentRef: string,
  isDeclined: boolean,
): Promise<Response> {
  const { state, request } = await fake.getPayment(paymentRef);
  const { lines, currency, returnUrl } = request;
  if (state !== 'open') {
    const title = state === 'expired' ? 'This payment page has expired' : 'This order is already paid';
    return renderPage({
      title,
      content: html`<h1>${title}</h1>
        <a class="button" href="${returnUrl}">Return to Lanyard</a>`,
    });
  }
  const total = formatMoney(
    lines.reduce((sum, line) => sum + line.unitCents * line.quantity, 0),
    currency,
  );
  const lineRows = lines.map(
    ({ name, unitCents, quantity }) =>
      html`<p class="row">
        <span>${name}${quantity > 1 && ` × ${quantity}`}</span
        ><strong>${formatMoney(unitCents * quantity, currency)}</strong>
      </p>`,
  );
  return renderPage({
    title: 'Payment',
    content: html`<div>
        <h1>Pay for your pins</h1>
        ${TEST_NOTE}
      </div>
      <p class="figure">${total}</p>
      <section class="card">${lineRows}</section>
      <section class="card">
        <p class="row"><strong>Test card •••• 4242</strong><span class="secondary">12/34</span></p>
      </section>
      ${isDeclined && html`<p class="error" role="alert">Your card was declined. Try again or use another card.</p>`}
      <form method="post">
        <button class="button" name="outcome" value="pay">Pay ${total}</button>
        <button class="button outline" name="outcome" value="decline">Decline the card</button>
        <a class="button outline" href="${returnUrl}">Cancel</a>
      </form>`,
  });
}

export function createFakeProcessorRoutes(fake: FakeProcessor): Route[] {
  return [
    defineRoute({
      ...PAGE_ROUTE,
      method: 'get',
      path: '/dev/payments/{reference}',
      operationId: 'getTestPaymentPage',
      summary: 'Show the payment page',
      handle: (_, { params }) => renderPaymentPage(fake, params.reference, false),
    }),
    defineRoute({
      ...PAGE_ROUTE,
      method: 'post',
      path: '/dev/payments/{reference}',
      operationId: 'submitTestPayment',
      summary: 'Pay, or have the card declined',
      async handle(_, { params: { reference }, context }) {
        const { outcome } = await context.req.parseBody();
        if (outcome !== 'pay' || (await fake.changeState(reference, 'open', 'paid')) !== 'paid') {
          return renderPaymentPage(fake, reference, true);
        }
        const { request } = await fake.getPayment(reference);
        await fake.sendWebhook(request.orderId);
        return context.redirect(request.returnUrl, 303);
      },
    }),
    defineRoute({
      ...PAGE_ROUTE,
      method: 'get',
      path: '/dev/payout-accounts/{reference}',
      operationId: 'getTestOnboardingPage',
      summary: 'Show the payout setup page',
      handle: () =>
        renderPage({
          title: 'Payout setup',
          content: html`<div>
              <h1>Where should we send your money?</h1>
              ${TEST_NOTE}
            </div>
            <section class="card">
              <p class="row"><strong>Test bank</strong><span class="secondary">•••• 6789</span></p>
            </section>
            <form method="post">
              <button class="button">Connect this account</button>
              <a class="button outline" href="/return/payouts">Not now</a>
            </form>`,
        }),
    }),
    defineRoute({
      ...PAGE_ROUTE,
      method: 'post',
      path: '/dev/payout-accounts/{reference}',
      operationId: 'submitTestOnboarding',
      summary: 'Finish payout setup',
      async handle(_, { params, context }) {
        await fake.completeOnboarding(params.reference);
        return context.redirect('/return/payouts', 303);
      },
    }),
  ];
}
