import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportListQuery } from '@core/moderation/schemas';
import { useReports } from '@/api/moderation';
import { useMe } from '@/api/session';
import { SignInFirst } from '@/components/account/SignInFirst';
import { PagedList } from '@/components/lists/PagedList';
import { StateNote } from '@/components/lists/StateNote';
import { ReportPanel } from '@/components/moderation/ReportPanel';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { commonStrings } from '@/i18n/common';
import { moderationStrings } from '@/i18n/moderation';
import { useWords } from '@/i18n/strings';
import { goBack } from '@/navigation/gate';
import { gap } from '@/theme';

type Shelf = ReportListQuery['state'];

export default function ReportsScreen(): ReactElement {
  const [words, common] = [useWords(moderationStrings), useWords(commonStrings)];
  const me = useMe();
  const [shelf, setShelf] = useState<Shelf>('open');
  if (!me) return <SignInFirst title={words.title} reason={words.staffOnly} />;
  if (!me.isModerator) {
    return (
      <Screen title={words.title}>
        <StateNote
          icon="lock"
          title={words.staffOnly}
          actions={[{ label: common.back, onPress: goBack }]}
        />
      </Screen>
    );
  }
  const tabs = (
    <View style={styles.tabs}>
      <TabStrip<Shelf>
        label={words.title}
        value={shelf}
        onChange={setShelf}
        options={[
          { value: 'open', label: words.open },
          { value: 'decided', label: words.decided },
        ]}
      />
    </View>
  );
  return (
    <Screen title={words.title} pinned={tabs}>
      <ReportList key={shelf} shelf={shelf} />
    </Screen>
  );
}

function ReportList({ shelf }: { shelf: Shelf }): ReactElement {
  const words = useWords(moderationStrings);
  const [title, body] =
    shelf === 'open'
      ? [words.noneOpen, words.noneOpenHint]
      : [words.noneDecided, words.noneDecidedHint];
  return (
    <PagedList
      query={useReports(shelf)}
      renderItem={({ item }) => <ReportPanel report={item} />}
      empty={<StateNote icon="flag" title={title} body={body} />}
    />
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: gap.lg, paddingBottom: gap.md } });
