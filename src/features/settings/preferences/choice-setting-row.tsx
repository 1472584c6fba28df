import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '../../../domain/settings/settings';
import { updateSettings } from '../../../services/settings';
import { Row } from '../../../ui/row';
import { SegmentedControl } from '../../../ui/segmented-control';
import { SPACING } from '../../../ui/tokens';
import { useDependencies } from '../../shared/app-dependencies';
import { useServiceMutation } from '../../shared/queries';
import { SaveFailureSheet } from '../../shared/save-failure-sheet';
import { useSettings } from '../../shared/use-settings';

interface ChoiceSettingRowProps<Name extends keyof Settings> {
  settingName: Name;
  icon: LucideIcon;
  title: string;
  options: readonly { value: Settings[Name]; label: string }[];
  /** Shown below the control. */
  children?: ReactNode;
}

/** A row with a segmented control that reads and stores one setting. */
export function ChoiceSettingRow<Name extends keyof Settings>({
  settingName,
  options,
  children,
  ...rowProps
}: ChoiceSettingRowProps<Name>): ReactElement {
  const { haptics } = useDependencies();
  const settings: Settings = useSettings();
  const updateMutation = useServiceMutation(updateSettings);

  function selectValue(value: Settings[Name]): void {
    haptics.playSelection();
    updateMutation.mutate({ [settingName]: value });
  }

  return (
    <>
      <Row {...rowProps} />
      <View style={styles.control}>
        <SegmentedControl
          label={rowProps.title}
          options={options}
          value={settings[settingName]}
          onChange={selectValue}
        />
        {children}
      </View>
      <SaveFailureSheet mutation={updateMutation} />
    </>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.md, marginTop: -SPACING.xs, padding: SPACING.lg, paddingTop: 0 },
});
