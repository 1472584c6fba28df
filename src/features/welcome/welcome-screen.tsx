import { useState, type ReactElement } from 'react';

import { useNotificationStatus } from '../reminders/use-notification-status';
import { useBackButton } from '../shared/use-back-button';
import { IntroductionStep } from './introduction-step';
import { PermissionsStep } from './permissions-step';

export function WelcomeScreen(): ReactElement {
  const [hasReadIntroduction, setHasReadIntroduction] = useState(false);
  // Loaded during the introduction, so that the permissions step opens with its final layout.
  const { data: status } = useNotificationStatus();

  useBackButton(() => setHasReadIntroduction(false), hasReadIntroduction);

  return hasReadIntroduction ? (
    <PermissionsStep status={status} />
  ) : (
    <IntroductionStep onContinue={() => setHasReadIntroduction(true)} />
  );
}
