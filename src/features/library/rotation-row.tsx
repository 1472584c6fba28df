import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import type { RotationRef } from '../../domain/text/text-ref';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Touchable } from '../../ui/touchable';
import { useIsInPicker, useTextOption } from './text-picker-context';

interface RotationRowProps {
  rotationRef: RotationRef;
  title: string;
  subtitle: string;
  leading: ReactNode;
}

/** The row of a collection, or of the favourites as a whole. */
export function RotationRow({ rotationRef, ...rowProps }: RotationRowProps): ReactElement {
  const { isSelected, onPress } = useTextOption(rotationRef);
  const trailingIcon = useIsInPicker() ? (
    isSelected && <Icon icon={Check} color="accent" />
  ) : (
    <Icon icon={ChevronRight} color="textMuted" size={18} />
  );

  return (
    <Touchable
      role="button"
      aria-label={isSelected ? `${rowProps.title}, Chosen` : rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={onPress}
    >
      <Row {...rowProps} trailing={trailingIcon} />
    </Touchable>
  );
}
