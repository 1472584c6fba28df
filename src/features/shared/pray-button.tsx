import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Session } from '../../domain/scheduling/session';
import type { Dependencies } from '../../services/dependencies';
import { Button } from '../../ui/button';
import { openPrompt } from './navigation';
import { useServiceMutation } from './queries';
import { SaveFailureSheet } from './save-failure-sheet';

interface PrayButtonProps {
  label: string;
  openSession: (dependencies: Dependencies) => Promise<Session>;
  style?: StyleProp<ViewStyle>;
}

/** Opens an unscheduled session, and the Prompt for it. */
export function PrayButton({ label, openSession, style }: PrayButtonProps): ReactElement {
  const openMutation = useServiceMutation(async (dependencies) => {
    const session = await openSession(dependencies);
    openPrompt(session.id);
  });

  return (
    <>
      <Button label={label} onPress={openMutation.mutate} style={style} />
      <SaveFailureSheet mutation={openMutation} />
    </>
  );
}
