import axios from 'axios';

/**
 * Submits the page that a backend with several organizations shows before sign-in, and returns the
 * URL that it redirects to.
 */
export async function submitWorkEmail(pageUrl: string, email: string): Promise<string> {
  const [formUrl, query] = pageUrl.split('?');
  const response = await axios.post(formUrl, `${query}&email=${encodeURIComponent(email)}`, {
    maxRedirects: 0,
    validateStatus: (status) => status === 303,
  });
  return response.headers.location;
}
