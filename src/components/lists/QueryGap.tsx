/** What shows while a query has no data: loading, offline, gone or failed. */
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { codeOf } from '@/api/failure';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { Column, Panel } from '../Layout';
import { StateNote } from './StateNote';

type QueryState = Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch(): unknown };

export function QueryGap({ query }: { query: QueryState }): ReactElement {
  const words = useWords(commonStrings);
  if (query.fetchStatus === 'paused')
    return <StateNote icon="wifi" title={words.offline} body={words.offlineHint} />;
  if (!query.error || query.fetchStatus === 'fetching') return <Skeleton />;
  if (codeOf(query.error) === 'not_found') {
    return (
      <StateNote
        icon="search"
        title={words.gone}
        body={query.error.message}
        actions={[{ label: words.goHome, onPress: () => router.dismissTo('/') }]}
      />
    );
  }
  return (
    <StateNote
      icon="warningDiamond"
      title={words.loadFailed}
      body={query.error.message}
      actions={[{ label: words.retry, onPress: () => void query.refetch() }]}
    />
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <Column role="progressbar" aria-label={useWords(commonStrings).loading} style={styles.rows}>
      {Array.from({ length: rows }, (_row, index) => (
        <Panel key={index} spacing="md">
          {(['40%', '85%', '60%'] as const).map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Panel>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: gap.sm },
  line: { height: gap.md, backgroundColor: colors.raised },
});
