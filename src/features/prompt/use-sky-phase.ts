import { getSkyPhase, type SkyPhase } from '../../ui/sky/sky-palettes';
import { useCurrentTime } from '../shared/use-current-time';

export function useSkyPhase(): SkyPhase {
  return getSkyPhase(useCurrentTime().hour);
}
