/** Each value is also the base name of a file in assets/sounds. */
export const ALARM_SOUNDS = ['bell', 'chime', 'marimba', 'beep'] as const;

export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  alarmSound: AlarmSound;
  theme: ThemePreference;
  readsStepsAloud: boolean;
  groceryGrouping: 'recipe' | 'aisle';
}

export const DEFAULT_SETTINGS: Settings = {
  alarmSound: 'bell',
  theme: 'system',
  readsStepsAloud: false,
  groceryGrouping: 'aisle',
};
