import { createBrowserFetch, type Stack } from '@tests/support/stack';

/** Signs in through the work-email page, which a backend with several organizations shows. */
export function signInWithEmail(stack: Stack, login: string, email: string) {
  return stack.signIn(login, async (pageUrl) => {
    const attempt = new URL(pageUrl).searchParams.get('attempt')!;
    const response = await createBrowserFetch()(pageUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ attempt, email }).toString(),
      redirect: 'manual',
    });
    return stack.authorize(response.headers.get('location')!, login);
  });
}
