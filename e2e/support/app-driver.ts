import { expect, type Page } from '@playwright/test';

import { createBackupText, type SeedData } from '../../test/seed-data';

const DEFAULT_TIME = '2027-01-08T06:00';

type Role = Parameters<Page['getByRole']>[0];

interface StartOptions extends SeedData {
  /** A wall-clock time in London, in winter. */
  time?: string;
  /** Loads this many years of generated data instead of the listed records. */
  sampleYearCount?: number;
  path?: string;
}

/** Drives the dev entry. A test changes a stand-in through `window.preview.dependencies`. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install, at Welcome. */
  async install(time = DEFAULT_TIME) {
    await this.page.addInitScript(
      (instant) => {
        localStorage.clockOffsetMs ??= instant - Date.now();
      },
      Date.parse(`${time}Z`),
    );
    await this.page.goto('/');
    await expect(this.getControl('Begin')).toBeVisible();
  }

  /** Opens the app past Welcome, with the given data. The recognizer hears only `say`. */
  async start({ time, sampleYearCount, path, ...seedData }: StartOptions = {}) {
    await this.install(time);
    await this.page.evaluate(
      async ({ yearCount, fileText }) => {
        window.preview.simulatedSpeech.isEnabled = false;
        if (yearCount) await window.preview.loadSampleData(yearCount);
        else await window.preview.loadBackupText(fileText);
      },
      { yearCount: sampleYearCount, fileText: createBackupText(seedData) },
    );
    await expect(this.getControl('Pray now')).toBeVisible();
    if (path) await this.navigate(path);
  }

  /** Reloads the page, which keeps only the database and the clock. */
  async restart() {
    await this.page.evaluate(() => window.preview.waitUntilSaved());
    await this.page.goto('/');
  }

  async navigate(path: string) {
    await this.page.evaluate((href) => window.preview.router.navigate(href), path);
  }

  /** A string `name` must equal the whole accessibility label. */
  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Prefers the last match, which is the control in an open sheet. */
  async press(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).last().click();
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Runs `change` on the stand-ins inside the page, then simulates a return to the foreground. */
  async changeDevice(change: (dependencies: Window['preview']['dependencies']) => void) {
    const dependencies = await this.page.evaluateHandle(() => window.preview.dependencies);
    await dependencies.evaluate(change);
    await this.page.evaluate(() => window.preview.refreshApp());
  }

  /** Makes each later SQL statement that matches `pattern` fail or never finish. */
  async interceptSql(pattern: RegExp, behaviour: 'reject' | 'hang') {
    await this.page.evaluate(
      (fault) => {
        const { userDatabase, libraryDatabase } = window.preview.dependencies;
        const wrapExecute = (execute) => async (sql, parameters) => {
          if (!fault.pattern.test(sql)) return execute(sql, parameters);
          if (fault.behaviour === 'hang') await new Promise(() => {});
          throw new Error('disk I/O error');
        };
        const { runTransaction } = userDatabase;
        userDatabase.runTransaction = (task) =>
          runTransaction(({ execute }) => task({ execute: wrapExecute(execute) }));
        userDatabase.execute = wrapExecute(userDatabase.execute);
        libraryDatabase.execute = wrapExecute(libraryDatabase.execute);
      },
      { pattern, behaviour },
    );
  }

  async advanceToNextPrompt() {
    await this.page.evaluate(() => window.preview.advanceToNextPrompt());
  }

  /** Emits a partial result once the microphone is open. */
  async say(transcript: string) {
    await this.page.waitForFunction(() => window.preview.dependencies.speechRecognizer.isListening);
    await this.page.evaluate(
      (text) => window.preview.dependencies.speechRecognizer.emitTranscript(text),
      transcript,
    );
  }
}
