type FaultKind =
  'lost' | 'duplicate' | 'mistimed' | 'stale' | 'wrongPrompt' | 'noRenewalRequest' | 'overLimit';

/** A documented reason for which a notification may be late or absent. */
export type Exception =
  'windowExhausted' | 'inexactAlarm' | 'adjacentAlarm' | 'stoppedOrRevoked' | 'poweredOff';

type Outcome = 'onTime' | 'previousZone' | Exception;

export class SimulationReport {
  readonly faults: string[] = [];
  readonly outcomeCounts: Partial<Record<Outcome, number>> = {};
  readonly actionCounts: Record<string, number> = {};
  sessionCount = 0;
  maxPendingCount = 0;

  recordFault(kind: FaultKind, time: number, detail: string): void {
    this.faults.push(`${kind} at ${new Date(time).toISOString()}: ${detail}`);
  }

  recordOutcome(outcome: Outcome): void {
    this.outcomeCounts[outcome] = (this.outcomeCounts[outcome] ?? 0) + 1;
  }

  recordAction(name: string): void {
    this.actionCounts[name] = (this.actionCounts[name] ?? 0) + 1;
  }
}
