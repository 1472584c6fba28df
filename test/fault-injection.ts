import { createDependencies } from '../src/services/dependencies';
import type { TestDependencies } from './test-dependencies';

/** `error` fails one step. `crash` fails every later step too, as if the process had ended. */
export const FAULT_KINDS = ['error', 'crash'] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

class Fault {
  private callCount = 0;

  constructor(
    private readonly kind: FaultKind,
    private readonly stepIndex: number,
  ) {}

  get hasOccurred() {
    return this.callCount > this.stepIndex;
  }

  /** Makes each method call on `target` one step. */
  wrapObject<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, key) => {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') return member;

        return async (...parameters: unknown[]) => {
          const callIndex = this.callCount++;
          if (callIndex === this.stepIndex || (this.kind === 'crash' && this.hasOccurred)) {
            throw new Error(`Injected ${this.kind} at step ${callIndex}`);
          }
          return member.apply(target, parameters);
        };
      },
    });
  }

  /** Starts a second process on the same storage, whose SQL and file operations are the steps. */
  wrapDependencies(dependencies: TestDependencies) {
    const databaseStorage = this.wrapObject(dependencies.databaseStorage);

    return createDependencies({
      ...dependencies,
      backupStorage: this.wrapObject(dependencies.backupStorage),
      fileTransfer: this.wrapObject(dependencies.fileTransfer),
      databaseStorage: {
        openUserDatabase: async () => this.wrapObject(await databaseStorage.openUserDatabase()),
        openLibraryDatabase: async () => ({ ...dependencies.libraryDatabase, async close() {} }),
        openReplacementDatabase: async () =>
          this.wrapObject(await databaseStorage.openReplacementDatabase()),
        replaceUserDatabase: databaseStorage.replaceUserDatabase,
        deleteUserDatabases: databaseStorage.deleteUserDatabases,
      },
    });
  }
}

/** Runs `scenario` with a fault at step 0, 1, … until it ends without one. Returns the step count. */
export async function runWithFaultAtEachStep(
  kind: FaultKind,
  scenario: (fault: Fault) => Promise<void>,
) {
  for (let stepIndex = 0; ; stepIndex += 1) {
    const fault = new Fault(kind, stepIndex);
    await scenario(fault);
    if (!fault.hasOccurred) return stepIndex;
  }
}
