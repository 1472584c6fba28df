import { planPrompts, type PlannedPrompt } from '../../domain/scheduling/notification-plan';
import type { Pause } from '../../domain/scheduling/notification-state';
import { selectFavouriteText, selectScheduleText, type TextSelection } from './rotation';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { getSchedulingState } from './scheduling-state';

/** The content of Home's header. "Pray now" opens `text`. */
export interface PromptOverview extends TextSelection {
  /** Null when no schedule is enabled, and during a pause that has no end. */
  nextPrompt: PlannedPrompt | null;
  /** Null unless a pause is in effect. */
  pause: Pause | null;
}

/** The text is the next prompt's, else the current favourite, else the default text. */
export async function getPromptOverview(
  dependencies: SchedulingDependencies,
): Promise<PromptOverview> {
  const state = await getSchedulingState(dependencies);
  const nextPrompt = planPrompts(state, 1)[0] ?? null;
  const selection = nextPrompt
    ? await selectScheduleText(dependencies, nextPrompt.occurrence.schedule)
    : await selectFavouriteText(dependencies);
  return { ...selection, nextPrompt, pause: state.pause };
}
