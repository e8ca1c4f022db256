import type { AlarmSound } from '../../domain/settings';

export const SOUND_LABELS: Record<AlarmSound, string> = {
  bell: 'Bell',
  chime: 'Chime',
  marimba: 'Marimba',
  beep: 'Beep',
};
