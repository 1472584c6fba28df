import { useState, type ReactElement } from 'react';

import { IntroductionStep } from './introduction-step';
import { PermissionsStep } from './permissions-step';

export function WelcomeScreen(): ReactElement {
  const [hasReadIntroduction, setHasReadIntroduction] = useState(false);

  return hasReadIntroduction ? (
    <PermissionsStep />
  ) : (
    <IntroductionStep onContinue={() => setHasReadIntroduction(true)} />
  );
}
