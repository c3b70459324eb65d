import { expect, type Locator, type Page } from '@playwright/test';

import type { SampleSet } from '../../dev/samples';
import type { Controls, LogEntry } from '../../dev/simulator/controls';
import type { Language } from '../../src/constants/languages';
import { wordingIn } from '../../src/lib/format/wording';

/** Uses the app as a rider does, and the simulator as the world around them. */
export class Rider {
  constructor(
    readonly page: Page,
    public language: Language,
  ) {}

  get t() {
    return wordingIn(this.language).t;
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name });
  }

  figure(label: string) {
    return this.page.getByRole('group', { name: new RegExp(`^${label}: `) }).last();
  }

  /** The ride rows of Home or History. */
  get rows() {
    return this.button(/ km\/h/);
  }

  /** The app paints a tap before it acts on it, so this waits out that frame. */
  async press(control: Locator) {
    await control.click();
    await this.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.press(this.button(name).last());
  }

  async choose(name: string) {
    await this.press(this.page.getByRole('radio', { name, exact: true }));
  }

  async openTab(name: string | RegExp) {
    await this.press(this.page.getByRole('tab', { name }));
  }

  async toggleSetting(name: string) {
    await this.openTab(this.t('tabs.settings'));
    await this.press(this.page.getByRole('switch', { name }));
    await this.openTab(this.t('tabs.home'));
  }

  async sees(label: string, value: string) {
    await expect(this.figure(label)).toHaveAccessibleName(`${label}: ${value}`);
  }

  async pressStart() {
    await this.tap(this.t('start.start'));
    await expect(this.page.getByRole('timer')).toBeVisible();
  }

  /** From a sheet with Start, through the countdown. */
  async getCountedIn() {
    await this.pressStart();
    await this.stand(10);
    await expect(this.button(this.t('ride.pause'))).toBeVisible();
  }

  async startRide() {
    await this.tap(this.t('home.start'));
    await this.getCountedIn();
  }

  async holdToStop() {
    await this.button(this.t('ride.holdToStop')).hover();
    await this.page.mouse.down();
    await expect(this.text(this.t('summary.title'))).toBeVisible();
    await this.page.mouse.up();
  }

  async stopAndSave(title?: string) {
    await this.holdToStop();
    if (title) await this.field(this.t('detail.title')).fill(title);
    await this.tap(this.t('summary.save'));
    await expect(this.button(this.t('home.start'))).toBeVisible();
  }

  async record(title: string, metres: number) {
    await this.startRide();
    await this.rideOn(metres);
    await this.stopAndSave(title);
  }

  async openRide(title: string) {
    await this.tap(new RegExp(`^${title},`));
    await expect(this.button(this.t('detail.rename'))).toBeVisible();
  }

  async follow(title: string, controls: Partial<Controls> = {}) {
    await this.set(controls);
    await this.openRide(title);
    await this.tap(this.t('detail.follow'));
    await this.getCountedIn();
  }

  set(controls: Partial<Controls>) {
    return this.page.evaluate((change) => window.simulator.set(change), controls);
  }

  /** Without a distance, to the end of the way. */
  rideOn(metres = 100_000) {
    return this.page.evaluate((distance) => window.simulator.rideOn(distance), metres);
  }

  stand(seconds: number) {
    return this.page.evaluate((duration) => window.simulator.stand(duration), seconds);
  }

  lock() {
    return this.page.evaluate(() => window.simulator.lock(true));
  }

  phone() {
    return this.page.evaluate(() => window.simulator.phone());
  }

  async log(kind: LogEntry['kind']) {
    return (await this.phone()).log.filter((entry) => entry.kind === kind).map(({ text }) => text);
  }

  async seesOnMap(layer: RegExp) {
    await expect.poll(() => this.page.evaluate(() => window.simulator.drawnLayers().join())).toMatch(layer);
  }

  async relaunch(link = this.page.url()) {
    await this.page.evaluate(() => window.simulator.written());
    await this.page.goto(link);
  }

  async addRides(set: SampleSet) {
    await this.page.evaluate((name) => window.simulator.addRides(name), set);
    await this.page.reload();
  }
}
