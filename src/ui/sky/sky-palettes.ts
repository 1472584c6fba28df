export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';

interface SkyPalette {
  /** From the top to the horizon. Only the first two have enough contrast for text. */
  gradient: readonly [string, string, string, string];
  /** From far to near. Only the nearest has enough contrast for text. */
  hills: readonly [string, string, string, string];
  /** The colour of the sun, or of the moon. */
  sunColor: string;
  /** The vertical position of the sun's centre within the landscape. */
  sunY: `${number}%`;
  sunScale: number;
}

export const SKY_PALETTES: Record<SkyPhase, SkyPalette> = {
  dawn: {
    gradient: ['#232A55', '#54426F', '#B8687A', '#F6BC8C'],
    hills: ['#94607C', '#64456B', '#3D3157', '#211E3C'],
    sunColor: '#FFEBC4',
    sunY: '62%',
    sunScale: 1,
  },
  day: {
    gradient: ['#123C5C', '#1D5675', '#6AA3B2', '#EADFB8'],
    hills: ['#7BA39C', '#4C7F7A', '#2B595A', '#15353B'],
    sunColor: '#FFF8DF',
    sunY: '36%',
    sunScale: 0.64,
  },
  dusk: {
    gradient: ['#2B1B3D', '#65304A', '#BE5A45', '#F4A659'],
    hills: ['#9A4A48', '#6A3244', '#42223A', '#231428'],
    sunColor: '#FFDDA0',
    sunY: '64%',
    sunScale: 1,
  },
  night: {
    gradient: ['#090E22', '#121B3C', '#223564', '#47608F'],
    hills: ['#2D416E', '#1F2F56', '#15213F', '#0B1227'],
    sunColor: '#EEF0FA',
    sunY: '34%',
    sunScale: 0.5,
  },
};

/**
 * The outlines of the hills, from far to near, in a 390 by 120 box. Only the nearest reaches the
 * bottom edge, where antialiasing would otherwise show the lighter ones.
 */
export const HILL_PATHS = [
  'M0 3C45 13 92 3 140 4C200 5 238 35 300 35C335 35 360 28 390 24V117H0Z',
  'M0 46C55 50 105 68 165 66C235 63 290 39 390 39V117H0Z',
  'M0 89C65 82 115 62 200 61C265 60 325 66 390 67V117H0Z',
  'M0 88C110 94 250 116 390 114V120H0Z',
];

export function getSkyPhase(hour: number): SkyPhase {
  if (hour >= 4 && hour < 10) return 'dawn';
  if (hour >= 10 && hour < 16) return 'day';
  if (hour >= 16 && hour < 20) return 'dusk';
  return 'night';
}
