import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/card';
import { PRAYER_TEXT_SCALES } from '../../../ui/prayer-text-scale';
import { Section } from '../../../ui/section';
import { Sky } from '../../../ui/sky/sky';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { TEXT_STYLES } from '../../../ui/typography';
import { useSettings } from '../../shared/use-settings';
import { ChoiceSettingRow } from './choice-setting-row';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const TEXT_SIZE_OPTIONS = [
  { value: 'small', label: 'Small' },
  { value: 'standard', label: 'Medium' },
  { value: 'large', label: 'Large' },
  { value: 'largest', label: 'Largest' },
] as const;

export function DisplaySection(): ReactElement {
  return (
    <Section label="Display">
      <Card>
        <ChoiceSettingRow
          settingName="appearance"
          icon={SunMoon}
          title="Appearance"
          options={APPEARANCE_OPTIONS}
        />
        <ChoiceSettingRow
          settingName="prayerTextSize"
          icon={ALargeSmall}
          title="Prayer text size"
          options={TEXT_SIZE_OPTIONS}
        >
          <PrayerTextSample />
        </ChoiceSettingRow>
      </Card>
    </Section>
  );
}

function PrayerTextSample(): ReactElement {
  const scale = PRAYER_TEXT_SCALES[useSettings().prayerTextSize];
  const { fontSize, lineHeight } = TEXT_STYLES.heading;

  return (
    <Sky phase="dawn" minLandscapeHeight={64} sunRadius={13} sunX="76%" style={styles.sky}>
      <Text
        variant="heading"
        style={[styles.sample, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      >
        Be still and know that I&nbsp;am God.
      </Text>
    </Sky>
  );
}

const styles = StyleSheet.create({
  sky: { borderRadius: RADIUS.field },
  sample: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
});
