import { existsSync } from 'node:fs';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { getChromePath } from 'chrome-launcher';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

/** On macOS, chrome-launcher finds only Google Chrome. */
const MACOS_CHROMIUM_PATH = '/Applications/Chromium.app/Contents/MacOS/Chromium';

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  if (existsSync(MACOS_CHROMIUM_PATH)) return MACOS_CHROMIUM_PATH;
  try {
    return getChromePath();
  } catch (cause) {
    throw new Error(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
      { cause },
    );
  }
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Only loopback resolves, so neither the app nor Chromium's background services reach the network.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
  };
}
