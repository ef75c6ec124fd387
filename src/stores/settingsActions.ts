import type { Settings } from '@/models/settings';

import { runWrite } from './actionContext';
import type { ActionContext } from './actionContext';

export interface SettingsActions {
  /** Resolves to false, and leaves the previous values, if the write failed. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  return {
    updateSettings: (changes) =>
      runWrite(context, async () => {
        await context.repository.updateSettings(changes);
        context.queryStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
      }),
  };
}
