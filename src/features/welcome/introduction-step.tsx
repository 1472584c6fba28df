import Feather from 'lucide-react-native/icons/feather';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { WelcomeRestoreButton } from '../settings/welcome-restore-button';
import { WelcomeLayout } from './welcome-layout';

const PRIVACY_STATEMENTS = [
  { icon: MicOff, text: 'Your voice is never recorded' },
  { icon: Lock, text: 'No account. Your prayers stay on this phone' },
  { icon: Feather, text: 'Nothing to keep up with' },
];

export function IntroductionStep({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <WelcomeLayout
      title={'Let the Word\nmeet your day.'}
      message="At the times you choose, a verse appears. Speak&nbsp;it&nbsp;aloud, or read it&nbsp;quietly."
      prefersLargeTitle
    >
      <View style={styles.statements}>
        {PRIVACY_STATEMENTS.map(({ icon, text }) => (
          <View key={text} style={styles.statement}>
            <Icon icon={icon} color="accent" />
            <Text style={styles.statementText}>{text}</Text>
          </View>
        ))}
      </View>
      <Button label="Begin" onPress={onContinue} />
      <WelcomeRestoreButton onRestored={onContinue} />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  statements: { gap: SPACING.lg, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  statement: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statementText: { flex: 1, fontSize: 15 },
});
