import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Starts the browser named by CHROMIUM_PATH, by default `chromium` on the PATH. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium') });
}
