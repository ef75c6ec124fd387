import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { CalendarDate, DateRange } from '@/models/calendarDate';
import { RAIL_CAPACITY } from '@/models/outfit';
import type { Outfit, WornOutfit } from '@/models/outfit';
import type { Settings } from '@/models/settings';
import { buildSuggestionIndex } from '@/models/suggestions';
import type { OutfitSuggestion } from '@/models/suggestions';
import { buildWeekDays, getWeekRange } from '@/models/week';
import type { WeekCounts, WeekDay } from '@/models/week';
import type { Clock } from '@/services/clock';
import type { OutfitRepository } from '@/services/OutfitRepository';

export type TabName = 'Rack' | 'All' | 'Worn';

type QueryResult<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined }
  | { status: 'success'; data: T };

interface RackData extends WeekCounts {
  week: DateRange;
  weekDays: WeekDay[];
  upcomingOutfits: Outfit[];
  hasWornOutfits: boolean;
}

export interface QueryState {
  today: CalendarDate;
  settings: Settings;
  activeTab: TabName;
  /** Delete all data increments it, which remounts the screens and so clears their search text. */
  resetCount: number;
  rack: QueryResult<RackData>;
  plannedOutfits: QueryResult<Outfit[]>;
  wornOutfits: QueryResult<WornOutfit[]>;
  /** Reloads Rack and the visible list. A hidden list reloads when it is next shown. */
  refreshQueries(): Promise<void>;
  /** Reads today from the clock and reloads Rack. */
  refreshRack(): Promise<void>;
  /** Keeps the current results on screen until every such `task` has settled, then refreshes. */
  deferRefresh<T>(task: () => Promise<T>): Promise<T>;
  /** Resolves once the visible list reflects every write. */
  loadActiveList(): Promise<void>;
  setActiveTab(tab: TabName): Promise<void>;
  loadSuggestionIndex(): Promise<OutfitSuggestion[]>;
}

export const LOADING_RESULT = { status: 'loading' } as const;

function runQuery<T>(query: Promise<T>): Promise<QueryResult<T>> {
  return query.then(
    (data) => ({ status: 'success', data }),
    () => ({ status: 'error' }),
  );
}

/** Stale rows stay visible while a list reloads, but a stale empty or error state must not. */
function retainRows<T>(result: QueryResult<T[]>): QueryResult<T[]> {
  return result.data?.length ? result : LOADING_RESULT;
}

async function loadRackData(
  repository: OutfitRepository,
  today: CalendarDate,
  settings: Settings,
): Promise<RackData> {
  const week = getWeekRange(today, settings.weekStart);
  const [weekCounts, weekOutfits, upcomingOutfits, hasWornOutfits] = await Promise.all([
    repository.getWeekCounts(week),
    repository.getWeekOutfits(week),
    repository.getUpcomingOutfits(today, RAIL_CAPACITY),
    repository.hasWornOutfits(),
  ]);
  const weekDays = buildWeekDays(week, weekOutfits);
  return { ...weekCounts, week, weekDays, upcomingOutfits, hasWornOutfits };
}

/** Holds what the screens have read from storage. */
export function createQueryStore(
  repository: OutfitRepository,
  clock: Clock,
  initialSettings: Settings,
): StoreApi<QueryState> {
  /** The loads started since the last write. */
  const listLoads = new Map<TabName, Promise<void>>();
  const deferringTasks = new Set<Promise<unknown>>();

  return createStore<QueryState>((set, get) => {
    async function loadList(tab: TabName): Promise<void> {
      if (tab === 'All') set({ plannedOutfits: await runQuery(repository.getPlannedOutfits()) });
      if (tab === 'Worn') set({ wornOutfits: await runQuery(repository.getWornOutfits()) });
    }

    function loadActiveList(): Promise<void> {
      const { activeTab } = get();
      const listLoad = listLoads.get(activeTab) ?? loadList(activeTab);
      listLoads.set(activeTab, listLoad);
      return listLoad;
    }

    return {
      today: clock.getToday(),
      settings: initialSettings,
      activeTab: 'Rack',
      resetCount: 0,
      rack: LOADING_RESULT,
      plannedOutfits: LOADING_RESULT,
      wornOutfits: LOADING_RESULT,

      async refreshQueries() {
        listLoads.clear();
        const { activeTab, plannedOutfits, wornOutfits, refreshRack } = get();
        if (activeTab !== 'All') set({ plannedOutfits: retainRows(plannedOutfits) });
        if (activeTab !== 'Worn') set({ wornOutfits: retainRows(wornOutfits) });
        if (deferringTasks.size === 0) await Promise.all([refreshRack(), loadActiveList()]);
      },

      async refreshRack() {
        if (deferringTasks.size > 0) return;
        const today = clock.getToday();
        set({ today, rack: await runQuery(loadRackData(repository, today, get().settings)) });
      },

      async deferRefresh(task) {
        const pendingTask = task();
        deferringTasks.add(pendingTask);
        try {
          return await pendingTask;
        } finally {
          deferringTasks.delete(pendingTask);
          while (deferringTasks.size > 0) await Promise.allSettled([...deferringTasks]);
          await get().refreshQueries();
        }
      },

      loadActiveList,

      async setActiveTab(activeTab) {
        set({ activeTab });
        // No event reports a time-zone change while the app is in the foreground.
        if (clock.getToday() !== get().today) await get().refreshRack();
        await loadActiveList();
      },

      async loadSuggestionIndex() {
        const [summaries, upcomingTitles] = await Promise.all([
          repository.getWornTitleSummaries(),
          repository.getUpcomingTitles(get().today),
        ]);
        return buildSuggestionIndex(summaries, upcomingTitles);
      },
    };
  });
}
