import type { TextRef } from '../../../domain/text/text-ref';
import { isFavourite } from '../../../services/favourites';
import { useUserQuery } from '../../shared/queries';

export function useIsFavourite(textRef: TextRef): boolean {
  const query = useUserQuery(['isFavourite', textRef], (dependencies) =>
    isFavourite(dependencies, textRef),
  );
  return query.data ?? false;
}
