/** Sends a GET, or a POST where there is a `body`, and throws on an error status. */
export async function requestJson<ResponseBody>(
  url: string,
  { token, body }: { token?: string; body?: object } = {},
): Promise<ResponseBody> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as ResponseBody;
}
