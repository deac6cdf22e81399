import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { attributeNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Attribute } from '@core/card/types';
import { POST_SORTS } from '@core/posts/types';
import type { PostSort, PostTab } from '@core/posts/types';
import { feedStrings } from '@/i18n/feed';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Chip, ChipChoice } from '../Chip';
import { Column, Row } from '../Layout';
import { StateNote } from '../lists/StateNote';
import { Sheet } from '../Sheet';
import { PostList } from './PostList';

interface SkillFilterProps {
  attribute: Attribute | undefined;
  onAttribute(attribute: Attribute | undefined): void;
}

interface FeedTabProps extends SkillFilterProps {
  tab: PostTab;
  /** Whether it is the tab on show. */
  current: boolean;
  onWrite(): void;
}

export function FeedTab({
  tab,
  current,
  onWrite,
  attribute,
  onAttribute,
}: FeedTabProps): ReactElement {
  const words = useWords(feedStrings);
  const { write } = useWords(postStrings);
  const [sort, setSort] = useState<PostSort>('latest');
  return (
    <Column grow spacing="none">
      <Row spread wrap style={styles.filters}>
        <ChipChoice
          label={words.order}
          options={POST_SORTS.map((value) => ({ value, label: words[value] }))}
          value={sort}
          onChange={setSort}
        />
        {tab === 'tip' && <SkillFilter attribute={attribute} onAttribute={onAttribute} />}
      </Row>
      <PostList
        source={{ tab, sort, attribute: tab === 'tip' ? attribute : undefined }}
        announcesNew={current && sort === 'latest'}
        empty={
          <StateNote
            icon="article"
            title={words.nothingYet}
            body={words[`${tab}Hint`]}
            actions={[{ label: write, onPress: onWrite }]}
          />
        }
      />
    </Column>
  );
}

function SkillFilter({ attribute, onAttribute }: SkillFilterProps): ReactElement {
  const words = useWords(feedStrings);
  const names = useWords(attributeNames);
  const [open, setOpen] = useState(false);
  const options = [
    { value: undefined, label: words.anySkill },
    ...ATTRIBUTES.map((value) => ({ value, label: names[value] })),
  ];
  return (
    <>
      <Chip
        role="button"
        icon="filter"
        ink="blue"
        label={attribute ? names[attribute] : words.skill}
        selected={attribute !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={words.skill} onClose={() => setOpen(false)}>
          {(close) => (
            <ChipChoice
              label={words.skill}
              options={options}
              value={attribute}
              onChange={(picked) => {
                onAttribute(picked);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: gap.lg, paddingVertical: gap.sm },
});
