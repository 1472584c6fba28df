import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { RoundControl, RoundControlRow } from './round-control';
import { SkipButton } from './skip-button';
import { SkyHeader } from './sky-header';
import { SkyLayout } from './sky-layout';
import { SkyMessage } from './sky-message';

interface LockedViewProps {
  title: string;
  /** Replaces the controls. */
  saveFailure: ReactElement | null;
  onUnlock: () => void;
  onSkip: () => void;
}

/** Replaces a custom prayer while the phone is locked. */
export function LockedView({
  title,
  saveFailure,
  onUnlock,
  onSkip,
}: LockedViewProps): ReactElement {
  const controls = (
    <>
      <RoundControlRow>
        <RoundControl icon={LockKeyhole} label="Unlock to pray" onPress={onUnlock} />
      </RoundControlRow>
      <SkipButton onPress={onSkip} />
    </>
  );

  return (
    <SkyLayout header={<SkyHeader title={title} />} footer={saveFailure ?? controls}>
      <SkyMessage
        title="Your prayer is waiting."
        message="It stays private until you unlock your phone."
      />
    </SkyLayout>
  );
}
