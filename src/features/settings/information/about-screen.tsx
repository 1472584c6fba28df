import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Feather from 'lucide-react-native/icons/feather';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScrollContent } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { SkyWindow } from '../../../ui/sky/sky-window';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { closeScreen } from '../../shared/navigation';
import { TopicCard, type Topic } from './topic-card';

const CREDITS: readonly Topic[] = [
  {
    icon: BookOpen,
    title: 'Scripture',
    paragraphs: [
      'Scripture is from the Berean Standard Bible (BSB). Its publisher dedicated the text to the public domain on 30 April 2023.',
    ],
  },
  {
    icon: Type,
    title: 'Typefaces',
    paragraphs: [
      'Newsreader, © 2020 The Newsreader Project Authors, and Figtree, © 2022 The Figtree Project Authors. Both are used under the SIL Open Font License 1.1.',
    ],
  },
  {
    icon: Feather,
    title: 'Icons',
    paragraphs: ['Lucide, © Lucide Icons and Contributors, used under the ISC License.'],
  },
];

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="About" onBack={closeScreen} />
      <ScrollContent hasBottomInset>
        <View style={styles.identity}>
          <SkyWindow phase="dawn" width={96} />
          <Text role="heading" variant="title" isCentered style={styles.name}>
            Verse Prayer
          </Text>
          {version !== undefined && (
            <Text variant="caption" color="textMuted">{`Version ${version}`}</Text>
          )}
        </View>
        <TopicCard topics={CREDITS} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { marginTop: SPACING.lg },
});
