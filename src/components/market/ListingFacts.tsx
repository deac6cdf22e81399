import type { ReactElement } from 'react';
import { categoryNames, conditionNames } from '@core/market/names';
import type { Listing } from '@core/market/types';
import { useFormats } from '@/i18n/formats';
import { marketStrings } from '@/i18n/market';
import { useWords } from '@/i18n/strings';
import { PlayerLine } from '../card/PlayerLine';
import { Column, Panel, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Gallery } from './Gallery';
import { Price, StateTag } from './ListingMarks';

/** The body of Listing Detail. */
export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const words = useWords(marketStrings);
  const { title, photos, state, category, condition, size, areaText, description } = listing;
  const facts = [
    [words.condition, useWords(conditionNames)[condition]],
    [words.size, size],
    [words.area, areaText],
  ].filter(([, value]) => value);
  return (
    <>
      <Gallery urls={photos} />
      <Column spacing="xs">
        <Row wrap spacing="xs">
          <StateTag state={state} />
          <Tag text={useWords(categoryNames)[category]} />
          <Text variant="caption" color="muted" style={{ marginLeft: 'auto' }}>
            {useFormats().ago(listing.createdAt)}
          </Text>
        </Row>
        <Text variant="headline" role="heading" selectable>
          {title}
        </Text>
        <Price listing={listing} variant="title" />
      </Column>
      <Panel>
        {facts.map(([name, value]) => (
          <Row key={name} spacing="lg">
            <Text variant="label" color="muted">
              {name}
            </Text>
            <Text grow style={{ textAlign: 'right' }}>
              {value}
            </Text>
          </Row>
        ))}
      </Panel>
      {description ? <Text selectable>{description}</Text> : null}
      <PlayerLine player={listing.seller} tag={words.seller} />
      <Text variant="caption" color="muted">
        {words.noPayment}
      </Text>
    </>
  );
}
