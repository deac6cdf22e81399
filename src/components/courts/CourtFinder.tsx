import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceM } from '@core/courts/distance';
import type { Court, Point } from '@core/courts/types';
import { useCourts } from '@/api/courts';
import { useOrigin } from '@/api/origin';
import { locate } from '@/device/location';
import { courtStrings } from '@/i18n/courts';
import { useWords } from '@/i18n/strings';
import { STROKE } from '@/theme';
import { Button } from '../Button';
import { SearchBox } from '../forms/SearchBox';
import { Row } from '../Layout';
import { QueryGap } from '../lists/QueryGap';
import { CourtMap } from '../map/CourtMap';
import type { MapPin } from '../map/mapTypes';
import { Text } from '../Text';
import { CourtLine } from './CourtLine';

const LINES_AT_FIRST = 3;
const LINES_MORE = 7;
const CLOSEST_VIEW_M = 2000;
const WIDEST_VIEW_M = 10_000;

interface CourtFinderProps {
  current: Court | null;
  onPick(court: Court): void;
  onAdd(start: { name: string; near: Point }): void;
}

export function CourtFinder({ current, onPick, onAdd }: CourtFinderProps): ReactElement {
  const words = useWords(courtStrings);
  const origin = useOrigin().point;
  const [q, setQ] = useState('');
  const [lines, setLines] = useState(LINES_AT_FIRST);
  const [movedTo, setMovedTo] = useState<Point>();
  useEffect(() => void locate(false), []);
  const search = (query: string): void => {
    setQ(query);
    setMovedTo(undefined);
  };

  const listed = useCourts(origin, q);
  const mapped = useCourts(movedTo ?? origin, q).data;
  const courts = listed.isError ? undefined : listed.data;
  const nearest = courts?.[0];
  const centre = (q ? nearest : current) ?? origin;
  const toNearest = nearest && !current ? distanceM(centre, nearest) * 1.2 : 0;
  const pins = useMemo(
    () =>
      (mapped ?? []).map(({ id, lat, lng, name }): MapPin => {
        return { id, lat, lng, label: name, inks: ['orange'], selected: id === current?.id };
      }),
    [mapped, current?.id],
  );

  return (
    <>
      <SearchBox label={words.search} onSearch={search} />
      {/* Above the map, where the keyboard does not cover them. */}
      <View>
        {!courts && <QueryGap query={listed} />}
        {courts?.length === 0 && <Text color="muted">{q ? words.noMatch : words.noCourts}</Text>}
        {courts?.slice(0, lines).map((court) => (
          <CourtLine key={court.id} court={court} onPress={onPick} />
        ))}
      </View>
      <CourtMap
        style={styles.map}
        centre={centre}
        radiusM={Math.min(Math.max(toNearest, CLOSEST_VIEW_M), WIDEST_VIEW_M)}
        pins={pins}
        onMoved={setMovedTo}
        onPinPress={([id]) => {
          const court = mapped?.find((one) => one.id === id);
          if (court) onPick(court);
        }}
      />
      <Row>
        {courts && courts.length > lines && (
          <Button
            small
            grow
            ink="muted"
            label={words.moreCourts}
            onPress={() => setLines(lines + LINES_MORE)}
          />
        )}
        <Button
          small
          grow
          ink="blue"
          label={words.addMissing}
          onPress={() => onAdd({ name: q, near: movedTo ?? origin })}
        />
      </Row>
      {current && (
        <Button
          small
          ink="muted"
          label={words.keep(current.name)}
          onPress={() => onPick(current)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderWidth: STROKE },
});
