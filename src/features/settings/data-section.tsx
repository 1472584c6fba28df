import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Card } from '../../ui/card';
import { ButtonRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { DeleteAllSheet } from './delete-all-sheet';
import { ExportRow } from './export-controls';
import { RestoreSheet } from './restore/restore-sheet';

export function DataSection(): ReactElement {
  const [openSheetName, setOpenSheetName] = useState<'restore' | 'deleteAll' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <Section label="Your data">
      <Card>
        <ExportRow />
        <ButtonRow
          icon={ArchiveRestore}
          title="Restore from a file"
          onPress={() => setOpenSheetName('restore')}
        />
        <ButtonRow
          icon={Trash}
          title="Delete all data"
          isDestructive
          onPress={() => setOpenSheetName('deleteAll')}
        />
      </Card>
      {openSheetName === 'restore' && <RestoreSheet onClose={closeSheet} />}
      {openSheetName === 'deleteAll' && <DeleteAllSheet onClose={closeSheet} />}
    </Section>
  );
}
