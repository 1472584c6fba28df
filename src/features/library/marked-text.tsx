import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { TextRange } from '../../domain/search/search-results';
import { useColors } from '../../ui/theme';

interface MarkedTextProps {
  text: string;
  /** Ascending and disjoint. */
  ranges?: readonly TextRange[];
}

/** The content of a `Text`, whose font it inherits, with a background behind each of `ranges`. */
export function MarkedText({ text, ranges = [] }: MarkedTextProps): ReactElement {
  const colors = useColors();

  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text style={{ backgroundColor: colors.accentMuted, color: colors.accent }}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
