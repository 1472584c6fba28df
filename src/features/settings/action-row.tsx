import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
  /** True when the task opens a picker or the share sheet. */
  hasChevron?: boolean;
  onPress: () => void;
}

/** A row that starts a task which can take a while. */
export function ActionRow({
  isBusy,
  hasChevron = false,
  onPress,
  ...rowProps
}: ActionRowProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      role="button"
      aria-label={[rowProps.title, rowProps.subtitle].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
    >
      <Row
        {...rowProps}
        trailing={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />
          )
        }
      />
    </Touchable>
  );
}
