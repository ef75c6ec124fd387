export type WeekStart = 'monday' | 'sunday';

export interface Settings {
  weekStart: WeekStart;
  reduceMotion: boolean;
}

export const DEFAULT_SETTINGS: Settings = { weekStart: 'monday', reduceMotion: false };
