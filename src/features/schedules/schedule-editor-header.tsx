import type { ReactElement } from 'react';

import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { closeScreen } from '../shared/navigation';

/** `onSave` is passed while the keyboard covers the Save button of the footer. */
export function ScheduleEditorHeader({ onSave }: { onSave?: () => void }): ReactElement {
  return (
    <ScreenHeader
      title="Prayer time"
      leading={<HeaderButton label="Cancel" onPress={closeScreen} />}
      trailing={onSave && <HeaderButton label="Save" isPrimary onPress={onSave} />}
    />
  );
}
