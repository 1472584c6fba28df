import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppDependencies } from './features/shared/app-dependencies';
import { RootProviders } from './features/shell/root-providers';

const routeContext = require.context('./app');

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <RootProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </RootProviders>
  );
}
