import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Card } from '../../../ui/card';
import { ButtonRow } from '../../../ui/row';
import { Section } from '../../../ui/section';

export function InformationSection(): ReactElement {
  return (
    <Section label="Verse Prayer">
      <Card>
        <ButtonRow icon={Lock} title="Your privacy" onPress={() => router.navigate('/privacy')} />
        <ButtonRow icon={Info} title="About" onPress={() => router.navigate('/about')} />
      </Card>
    </Section>
  );
}
