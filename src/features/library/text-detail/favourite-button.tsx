import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import type { TextRef } from '../../../domain/text/text-ref';
import { addFavourite, removeFavourite } from '../../../services/favourites';
import { IconButton } from '../../../ui/icon-button';
import { useDependencies } from '../../shared/app-dependencies';
import { useServiceMutation } from '../../shared/queries';
import { SaveFailureSheet } from '../../shared/save-failure-sheet';

interface FavouriteButtonProps {
  textRef: TextRef;
  isFavourite: boolean;
}

export function FavouriteButton({ textRef, isFavourite }: FavouriteButtonProps): ReactElement {
  const { haptics } = useDependencies();
  const toggleMutation = useServiceMutation(isFavourite ? removeFavourite : addFavourite);

  return (
    <>
      <IconButton
        icon={Heart}
        label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
        color={isFavourite ? 'accent' : 'text'}
        isFilled={isFavourite}
        onPress={() => {
          haptics.playSelection();
          toggleMutation.mutate(textRef);
        }}
      />
      <SaveFailureSheet mutation={toggleMutation} />
    </>
  );
}
