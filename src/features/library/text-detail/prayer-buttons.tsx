import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '../../../ui/icon-button';
import { DeletePrayerButton } from '../../prayers/delete-prayer-button';
import { closeScreen } from '../../shared/navigation';

/** The header buttons that only a custom prayer has. */
export function PrayerButtons({ prayerId }: { prayerId: string }): ReactElement {
  return (
    <>
      <DeletePrayerButton icon={Trash} label="Delete" prayerId={prayerId} onDeleted={closeScreen} />
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => router.navigate({ pathname: '/prayer/[id]', params: { id: prayerId } })}
      />
    </>
  );
}
