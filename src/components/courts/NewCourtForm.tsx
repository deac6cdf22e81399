import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { readPoint, writePoint } from '@core/courts/coordinates';
import { distanceM } from '@core/courts/distance';
import { SAME_COURT_M, courtSchema } from '@core/courts/schemas';
import type { Court, Point } from '@core/courts/types';
import { useAddCourt, useCourts, useCourtsAt } from '@/api/courts';
import { requestPosition } from '@/api/origin';
import { commonStrings } from '@/i18n/common';
import { courtStrings } from '@/i18n/courts';
import { useWords } from '@/i18n/strings';
import { STROKE } from '@/theme';
import { Button } from '../Button';
import { Field } from '../forms/Field';
import { Toggle } from '../forms/Toggle';
import { useForm } from '../forms/useForm';
import { Panel, Row } from '../Layout';
import { CourtMap } from '../map/CourtMap';
import type { MapPin } from '../map/mapTypes';
import { Text } from '../Text';
import { CourtLine } from './CourtLine';

const VIEW_M = 800;

interface NewCourtFormProps {
  name: string;
  near: Point;
  /** With the new court, or with a known one that turned out to be the same. */
  onDone(court: Court): void;
  onCancel(): void;
}

export function NewCourtForm({ name, near, onDone, onCancel }: NewCourtFormProps): ReactElement {
  const words = useWords(courtStrings);
  const common = useWords(commonStrings);
  const [centre, setCentre] = useState(near);
  const form = useForm({
    // `lat` and `lng` are here so that their errors have a place; `position` holds what was typed.
    initialValues: { name, position: '', lat: null, lng: null, addressText: '', indoor: false },
    toInput: (values) => ({ ...values, ...readPoint(values.position) }),
    schema: courtSchema,
    write: useAddCourt(),
    onDone,
  });
  const { position } = form.values;
  const point = useMemo(() => readPoint(position), [position]);
  const twins = useCourtsAt(point);
  const hasTwin = Boolean(twins.data?.length);
  const known = useCourts(centre, '').data;

  const pins = useMemo((): MapPin[] => {
    // The warning names the courts on the same spot; their pins would swallow the new one.
    const others = (known ?? [])
      .filter((court) => !point || distanceM(point, court) > SAME_COURT_M)
      .map(({ id, lat, lng, name: label }): MapPin => ({ id, lat, lng, label, inks: ['orange'] }));
    return point
      ? [{ ...point, id: '', label: words.newCourt, inks: ['gold'], selected: true }, ...others]
      : others;
  }, [point, known, words]);
  const enter = (text: string): void => {
    form.set('position', text);
    setCentre(readPoint(text) ?? centre);
  };
  const place = (at: Point | undefined): void => at && form.set('position', writePoint(at));

  return (
    <>
      <Text variant="heading" color="gold">
        {words.newCourt}
      </Text>
      <Text variant="caption" color="muted">
        {words.placeHint}
      </Text>
      <CourtMap
        style={styles.map}
        centre={centre}
        radiusM={VIEW_M}
        pins={pins}
        onMapPress={place}
        onPinPress={([id]) => place(known?.find((court) => court.id === id))}
      />
      <Button
        small
        ink="blue"
        icon="gps"
        label={words.imHere}
        onPress={() => void requestPosition().then((here) => here && enter(writePoint(here)))}
      />
      <Field
        label={words.position}
        value={position}
        onChangeText={enter}
        placeholder="37.5277, 127.0770"
        keyboardType="numbers-and-punctuation"
        error={(form.errorOf('lat') ?? form.errorOf('lng')) && words.noPosition}
      />
      {hasTwin && (
        <Panel ink="orange" spacing="xs">
          <Text variant="caption" color="orange" role="alert">
            {words.alreadyThere}
          </Text>
          {twins.data?.map((court) => (
            <CourtLine key={court.id} court={court} onPress={onDone} />
          ))}
        </Panel>
      )}
      <Field {...form.text('name')} label={words.name} />
      <Field {...form.text('addressText')} label={words.address} />
      <Toggle
        label={words.indoor}
        value={form.values.indoor}
        onChange={(indoor) => form.set('indoor', indoor)}
      />
      <Row>
        <Button small grow ink="muted" label={common.cancel} onPress={onCancel} />
        <Button
          small
          grow
          writes
          label={hasTwin ? words.addAnyway : words.add}
          busy={form.busy || twins.isLoading}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 200, borderWidth: STROKE } });
