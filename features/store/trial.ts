import dayjs from 'dayjs';
import { showNotice } from '@/components';
import { Refusal } from '@/flame/refusal';
import { clock } from '@/services/clock';
import { changeEntitlements, isOnTrial, loadEntitlements, useEntitlements } from './entitlements';

export const TRIAL_DAYS = 7;

export async function startTrial(): Promise<void> {
  await loadEntitlements();
  if (useEntitlements.getState().trialEndsAt) throw new Refusal('The GPU trial can be started only once.');
  // In hours, so that a change to summer time takes none away.
  const trialEndsAt = dayjs(clock.now())
    .add(24 * TRIAL_DAYS, 'hour')
    .toISOString();
  try {
    await changeEntitlements({ trialEndsAt });
  } catch {
    useEntitlements.setState({ trialEndsAt: null });
    throw new Refusal('The trial could not be saved. Free some space and try again.');
  }
}

/** Ends the trial if its time has passed. */
export async function checkTrial(): Promise<void> {
  await loadEntitlements();
  const entitlements = useEntitlements.getState();
  if (!isOnTrial(entitlements) || dayjs(clock.now()).isBefore(entitlements.trialEndsAt)) return;
  if (entitlements.gpu !== 'owned') showNotice('The GPU trial has ended. Renders use the CPU again.');
  // If the disk is full, it is ended again at the next launch.
  await changeEntitlements({ trialEnded: true }).catch(() => {});
}
