import type { SkyPhase } from '../../ui/sky/sky-palettes';

const SKY_PHASES_BY_TAG: Record<string, SkyPhase> = {
  midday: 'day',
  courage: 'day',
  guidance: 'day',
  joy: 'day',
  praise: 'day',
  evening: 'dusk',
  grief: 'dusk',
  love: 'dusk',
  thanks: 'dusk',
  night: 'night',
  peace: 'night',
  protection: 'night',
};

/** Returns the sky that illustrates a collection. An unlisted or absent `tag` gives dawn. */
export function getCollectionSkyPhase(tag = ''): SkyPhase {
  return SKY_PHASES_BY_TAG[tag] ?? 'dawn';
}
