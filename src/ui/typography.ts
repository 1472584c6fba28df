import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
  Newsreader_500Medium,
};

export const TEXT_STYLES = {
  display: { fontFamily: 'Newsreader_400Regular', fontSize: 44, lineHeight: 50 },
  title: { fontFamily: 'Newsreader_400Regular', fontSize: 36, lineHeight: 42 },
  heading: { fontFamily: 'Newsreader_400Regular', fontSize: 28, lineHeight: 34 },
  section: { fontFamily: 'Newsreader_500Medium', fontSize: 22, lineHeight: 28 },
  reading: { fontFamily: 'Newsreader_400Regular', fontSize: 19, lineHeight: 28 },
  readingItalic: { fontFamily: 'Newsreader_400Regular_Italic', fontSize: 19, lineHeight: 28 },
  excerpt: { fontFamily: 'Newsreader_400Regular', fontSize: 17, lineHeight: 24 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: 'Figtree_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large type grows less than body text, as the systems' own titles do, so a word fits its line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.8,
  section: 2.2,
};

/** The limit for text in a cell of fixed width: a tab, a weekday or a calendar day. */
export const CELL_MAX_FONT_SCALE = 1.5;
