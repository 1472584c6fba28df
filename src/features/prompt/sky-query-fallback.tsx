import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '../shared/query-fallback';
import { RoundControl, RoundControlRow } from './round-control';
import { SkyHeader } from './sky-header';
import { SkyLayout } from './sky-layout';
import { SkyMessage } from './sky-message';

interface SkyQueryFallbackProps extends ComponentProps<typeof QueryFallback> {
  title: string;
  /** The control that leaves the screen. */
  children: ReactNode;
}

/** The loading or failure state on the sky, so the background is unchanged when the text arrives. */
export function SkyQueryFallback({ query, title, children }: SkyQueryFallbackProps): ReactElement {
  const footer = (
    <>
      <RoundControlRow>
        {query.isError ? (
          <RoundControl icon={RotateCcw} label="Try again" onPress={() => query.refetch()} />
        ) : (
          <View style={styles.controlPlaceholder} />
        )}
      </RoundControlRow>
      {children}
    </>
  );

  return (
    <SkyLayout header={<SkyHeader title={title} />} footer={footer}>
      {query.isError ? (
        <SkyMessage title="This could not be opened." message="Nothing has been changed or lost." />
      ) : (
        <View style={styles.textPlaceholder}>
          <QueryFallback query={query} />
        </View>
      )}
    </SkyLayout>
  );
}

// About the heights of a round control and of a verse, so the horizon hardly moves after loading.
const styles = StyleSheet.create({
  controlPlaceholder: { height: 100 },
  textPlaceholder: { height: 240, flexShrink: 1 },
});
