import type { AppDriver } from './AppDriver';

/** Answers every later replay by rejecting its items with the error `code`. */
export async function rejectEveryItem({ page }: AppDriver, code: string): Promise<void> {
  const error = { code, message: 'simulated' };
  await page.route('**/outbox/replay', (route) => {
    const items: { id: string }[] = route.request().postDataJSON().items;
    const results = items.map(({ id }) => ({ id, status: 'rejected', error }));
    return route.fulfill({ json: { facilityVersion: 0, results } });
  });
}

/** Answers every later request that matches `urlPattern` with 503. */
export async function simulateOutage({ page }: AppDriver, urlPattern: string): Promise<void> {
  const error = { code: 'unavailable', message: 'simulated' };
  await page.route(urlPattern, (route) => route.fulfill({ status: 503, json: { error } }));
}
