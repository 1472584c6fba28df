import type { ReactElement } from 'react';

import type { AppDependencies } from './features/shared/app-dependencies';
import { LockScreenPrompt } from './features/shell/lock-screen-prompt';
import { RootProviders } from './features/shell/root-providers';

/** The root of Android's `PromptActivity`. It has no router, so no other screen is reachable. */
export function PromptRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <RootProviders dependencies={dependencies}>
      <LockScreenPrompt />
    </RootProviders>
  );
}
