import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { FAVOURITES_ROTATION_REF } from '../../../domain/text/text-ref';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { RotationRow } from '../rotation-row';

/** The text picker's option that selects the favourites in turn. */
export function FavouritesRotationCard(): ReactElement {
  return (
    <Card>
      <RotationRow
        rotationRef={FAVOURITES_ROTATION_REF}
        title="Rotate through my favourites"
        subtitle="The next one each time"
        leading={<Icon icon={Repeat} color="accent" />}
      />
    </Card>
  );
}
