import { readFile } from 'node:fs/promises';

import type { CDPSession, FileChooser, Locator, Page } from '@playwright/test';

import type { Preset } from '../../app/src/schemas/preset.schema';
import type { CoffeeRecord } from '../../app/src/schemas/record.schema';
import type { Settings } from '../../app/src/schemas/settings.schema';
import type { Controls, CountedCall, DirectoryName, Seed, TestApi } from '../../dev/preview.types';
import { completeSeed, parseInstantMs, type PartialSeed } from './seed';
import { startApp } from './startup';
import { Touchscreen } from './touch';

interface OpenOptions extends PartialSeed {
  /** Where the clock starts; without an offset, in `timeZone`. Null keeps the real clock and timers. */
  now?: string | null;
  timeZone?: string;
}

const DEFAULT_NOW = '2027-01-13T09:45';
const DEFAULT_TIME_ZONE = 'America/New_York';

/** Operates the simulated phone around the app. Tests operate the app itself through `page`. */
export class AppDriver {
  readonly touch: Touchscreen;
  private pendingSeed: Seed | null = null;

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {
    this.touch = new Touchscreen(session);
  }

  static async attach(page: Page): Promise<AppDriver> {
    const driver = new AppDriver(page, await page.context().newCDPSession(page));
    await page.exposeFunction('takePreviewSeed', () => driver.takeSeed());
    return driver;
  }

  /** Starts a new installation that holds the given data. */
  async open({ now = DEFAULT_NOW, timeZone = DEFAULT_TIME_ZONE, ...seed }: OpenOptions = {}): Promise<void> {
    const nowMs = now === null ? Date.now() : parseInstantMs(now, timeZone);
    this.pendingSeed = completeSeed(seed, nowMs, timeZone);
    await this.overrideTimeZone(timeZone);
    if (now !== null) await this.page.clock.install({ time: nowMs });
    await startApp(this.page, () => this.page.goto('/?bare'));
  }

  /** Starts the app again with the same data, controls and clock. */
  async restart(): Promise<void> {
    await this.callTestApi('flushWrites');
    await startApp(this.page, () => this.page.reload());
  }

  /** The app sees the change as a visit to the system settings. */
  setControls(changes: Partial<Controls>): Promise<void> {
    return this.callTestApi('setControls', changes);
  }

  setFontScale(fontScale: number): Promise<void> {
    return this.setControls({ fontScale });
  }

  async setTimeZone(timeZone: string): Promise<void> {
    await this.overrideTimeZone(timeZone);
    await this.returnToForeground();
  }

  moveToBackground(): Promise<void> {
    return this.callTestApi('setAppState', 'background');
  }

  async returnToForeground(): Promise<void> {
    await this.moveToBackground();
    await this.callTestApi('setAppState', 'active');
  }

  /** Presses `trigger` and answers the file chooser that it opens. */
  async chooseFile(trigger: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(file);
  }

  /** Presses `trigger` and kills the app behind the picker. After the restart, `image` is the pending result. */
  async restartDuringPick(trigger: Locator, image: Buffer, mimeType: string): Promise<void> {
    await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await this.setControls({ pendingImageUri: `data:${mimeType};base64,${image.toString('base64')}` });
    await this.restart();
  }

  /** Presses `trigger` and resolves to the file that the app shares or saves to Photos. */
  async downloadFile(trigger: Locator): Promise<{ name: string; buffer: Buffer }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger.click()]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  getCallCount(call: CountedCall): Promise<number> {
    return this.callTestApi('getCallCount', call);
  }

  /** Resolves to the announcements, and the texts that got a screen reader's focus, since the last start. */
  listSpokenTexts(): Promise<string[]> {
    return this.callTestApi('listSpokenTexts');
  }

  /** Resolves to every key of the key-value storage with its text. */
  readStorage(): Promise<Record<string, string>> {
    return this.callTestApi('readStorage');
  }

  /** Resolves to the stored records, oldest first. */
  readRecords(): Promise<CoffeeRecord[]> {
    return this.callTestApi('readRecords');
  }

  readPresets(): Promise<Preset[]> {
    return this.callTestApi('readPresets');
  }

  readSettings(): Promise<Settings> {
    return this.callTestApi('readSettings');
  }

  /** `key` has no generation prefix: `day/2027-01-13`, `settings` or `manifest`. */
  readStoredValue(key: string): Promise<string | undefined> {
    return this.callTestApi('readStoredValue', key);
  }

  /** The app caches what it has read, so call `restart` afterwards. */
  writeStoredValue(key: string, text: string): Promise<void> {
    return this.callTestApi('writeStoredValue', key, text);
  }

  listFileNames(directoryName: DirectoryName = 'documents'): Promise<string[]> {
    return this.callTestApi('listFileNames', directoryName);
  }

  async readFile(fileName: string, directoryName: DirectoryName = 'documents'): Promise<Buffer> {
    return Buffer.from(await this.callTestApi('readFile', directoryName, fileName));
  }

  private takeSeed(): Seed | null {
    const seed = this.pendingSeed;
    this.pendingSeed = null;
    return seed;
  }

  /** Playwright's `timezoneId` option is not used, because it cannot change while a page is open. */
  private async overrideTimeZone(timezoneId: string): Promise<void> {
    await this.session.send('Emulation.setTimezoneOverride', { timezoneId });
  }

  private callTestApi<Method extends keyof TestApi>(
    method: Method,
    ...parameters: Parameters<TestApi[Method]>
  ): Promise<Awaited<ReturnType<TestApi[Method]>>> {
    const call: [keyof TestApi, unknown[]] = [method, parameters];
    return this.page.evaluate(
      ([name, values]) => Reflect.apply(window.previewTestApi[name], null, values),
      call,
    );
  }
}
