import { openDueSession } from '../../src/services/scheduling/due-session';
import { handleAppForeground, handleAppLaunch } from '../../src/services/scheduling/lifecycle';
import { completeSession, skipSession } from '../../src/services/scheduling/sessions';
import { NATIVE_EVENTS } from '../notifee-runtime';
import type { Random } from './random';
import type { SimulatedPhone } from './simulated-phone';

function activateApp(phone: SimulatedPhone): Promise<void> {
  phone.isForceStopped = false;
  return phone.runReconcilingTask(async (process) => {
    const handleActivation = process.hasLaunched ? handleAppForeground : handleAppLaunch;
    process.hasLaunched = true;
    await handleActivation(process.dependencies);
  });
}

/** Opens the due session, and checks that it is the one that the model expects. */
async function openPrompt(phone: SimulatedPhone) {
  const prompt = phone.model.openSession(phone.zone, phone.time);
  const session = await openDueSession(phone.getProcess().dependencies);

  const expected = prompt && `${prompt.scheduleId} on ${prompt.localDate}`;
  const actual = session && `${session.scheduleId} on ${session.localDate}`;
  if (actual !== expected) {
    phone.report.recordFault('wrongPrompt', phone.time, `expected ${expected}, opened ${actual}`);
  }
  return prompt && session && { prompt, session };
}

/** Opens the app and answers every prompt that it shows. */
export async function visitApp(phone: SimulatedPhone, random: Random): Promise<void> {
  await activateApp(phone);

  for (let opened = await openPrompt(phone); opened; opened = await openPrompt(phone)) {
    const { id } = opened.session;
    phone.report.sessionCount += 1;
    phone.model.endSession(opened.prompt);
    await phone.runReconcilingTask(({ dependencies }) =>
      random.getBoolean(80)
        ? completeSession(dependencies, id, 'affirm')
        : skipSession(dependencies, id),
    );
  }
}

export async function killDuringPrompt(phone: SimulatedPhone): Promise<void> {
  await activateApp(phone);
  await openPrompt(phone);
  phone.killProcess();
}

export async function pressSnooze(phone: SimulatedPhone): Promise<void> {
  const id = [...phone.system.displayedRequests.keys()].at(-1);
  if (id === undefined) return;

  phone.system.displayedRequests.delete(id);
  await phone.runReconcilingTask((process) => {
    phone.model.snoozeDuePrompt(phone.zone, phone.time);
    return process.sendBackgroundEvent(NATIVE_EVENTS.snoozePress);
  });
}
