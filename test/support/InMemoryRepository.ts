import { isDateInRange } from '@/models/calendarDate';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { OutfitRepository } from '@/services/OutfitRepository';
import { waitForTimeout } from '@/stores/waitForTimeout';

function comparePlannedOrder(first, second) {
  return first.plannedDate.localeCompare(second.plannedDate) || first.createdAt - second.createdAt;
}

function compareWornOrder(first, second) {
  return second.wornDate.localeCompare(first.wornDate) || second.updatedAt - first.updatedAt;
}

/** A fake that can fail its next write or migration. The contract suite keeps it equal to SQLite. */
export class InMemoryRepository implements OutfitRepository {
  settings = DEFAULT_SETTINGS;
  writeCount = 0;
  areWritesFailing = false;
  areReadsFailing = false;
  private isNextWriteFailing = false;
  private isNextMigrationFailing = false;

  /** `outfits` holds every row, soft-deleted ones included. */
  constructor(public outfits = []) {}

  failNextWrite() {
    this.isNextWriteFailing = true;
  }

  failNextMigration() {
    this.isNextMigrationFailing = true;
  }

  delayListReads(delayMs) {
    const getPlannedOutfits = this.getPlannedOutfits.bind(this);
    this.getPlannedOutfits = () => waitForTimeout(delayMs).then(getPlannedOutfits);
  }

  async openRepository() {
    if (!this.isNextMigrationFailing) return this;
    this.isNextMigrationFailing = false;
    throw new Error('Injected migration failure');
  }

  private selectOutfits(predicate) {
    if (this.areReadsFailing) throw new Error('Injected read failure');
    return this.outfits.filter((outfit) => outfit.deletedAt === null && predicate(outfit));
  }

  private selectPlanned(predicate = (_outfit) => true) {
    return this.selectOutfits((outfit) => outfit.status === 'planned' && predicate(outfit)).sort(
      comparePlannedOrder,
    );
  }

  private selectWorn(predicate = (_outfit) => true) {
    return this.selectOutfits((outfit) => outfit.status === 'worn' && predicate(outfit))
      .reverse()
      .sort(compareWornOrder);
  }

  private writeState(changes) {
    const isFailing = this.areWritesFailing || this.isNextWriteFailing;
    this.isNextWriteFailing = false;
    if (isFailing) throw new Error('Injected write failure');
    this.writeCount += 1;
    Object.assign(this, changes);
  }

  private updateRows(ids, changes) {
    this.writeState({
      outfits: this.outfits.map((outfit) =>
        ids.includes(outfit.id) ? { ...outfit, ...changes } : outfit,
      ),
    });
  }

  private purgeRows(predicate) {
    this.writeState({
      outfits: this.outfits.filter((outfit) => outfit.deletedAt === null || !predicate(outfit)),
    });
  }

  async getSettings() {
    return this.settings;
  }

  async getUpcomingOutfits(today, limit) {
    return this.selectPlanned(({ plannedDate }) => plannedDate >= today).slice(0, limit);
  }

  async getWeekCounts(week) {
    const outfits = this.selectOutfits(({ plannedDate }) => isDateInRange(plannedDate, week));
    const wornCount = outfits.filter(({ status }) => status === 'worn').length;
    return { plannedCount: outfits.length, wornCount };
  }

  async getWeekOutfits(week) {
    return [
      ...this.selectPlanned(({ plannedDate }) => isDateInRange(plannedDate, week)),
      ...this.selectWorn(({ wornDate }) => isDateInRange(wornDate, week)),
    ];
  }

  async hasWornOutfits() {
    return this.selectWorn().length > 0;
  }

  async getPlannedOutfits() {
    return this.selectPlanned();
  }

  async getWornOutfits() {
    return this.selectWorn();
  }

  async getWornTitleSummaries() {
    const summaries = new Map();
    for (const { title, occasion, notes, wornDate } of this.selectWorn()) {
      if (!summaries.has(title))
        summaries.set(title, { title, occasion, notes, wornDate, wornCount: 0 });
      summaries.get(title).wornCount += 1;
    }
    return [...summaries.values()];
  }

  async getUpcomingTitles(today) {
    const outfits = await this.getUpcomingOutfits(today, Infinity);
    return [...new Set(outfits.map(({ title }) => title))];
  }

  async updateSettings(changes) {
    this.writeState({ settings: { ...this.settings, ...changes } });
  }

  async insertOutfit(outfit) {
    this.writeState({ outfits: [...this.outfits, outfit] });
  }

  async updateOutfit(id, changes, updatedAt) {
    this.updateRows([id], { ...changes, updatedAt });
  }

  async setWornDate(id, wornDate, updatedAt) {
    this.updateRows([id], { status: wornDate ? 'worn' : 'planned', wornDate, updatedAt });
  }

  async softDeleteOutfit(id, deletedAt) {
    this.updateRows([id], { deletedAt });
  }

  async restoreOutfits(ids) {
    this.updateRows(ids, { deletedAt: null });
  }

  async purgeOutfits(ids) {
    this.purgeRows(({ id }) => ids.includes(id));
  }

  async purgeOutfitsDeletedBefore(timestamp) {
    this.purgeRows(({ deletedAt }) => deletedAt < timestamp);
  }

  async deleteAllData() {
    this.writeState({ outfits: [], settings: DEFAULT_SETTINGS });
  }
}
