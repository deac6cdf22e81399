import { useState } from 'react';
import type { ReactElement } from 'react';
import { coarseCell } from '@core/alerts/cell';
import { alertSchema } from '@core/alerts/schemas';
import type { Alert } from '@core/alerts/types';
import type { District } from '@core/courts/districts';
import type { Point } from '@core/courts/types';
import { useSaveAlert } from '@/api/alerts';
import { useStoredFilters } from '@/api/nearby';
import { requestPosition, useOrigin } from '@/api/origin';
import { showToast } from '@/api/toasts';
import { alertStrings } from '@/i18n/alerts';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { Chip, ChipChoice } from '../Chip';
import { FieldFrame } from '../forms/Field';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useForm } from '../forms/useForm';
import { Stepper } from '../games/form/Stepper';
import { Panel, Row } from '../Layout';
import { Text } from '../Text';
import { AreaSheet } from './AreaSheet';
import { RADIUS_OPTIONS } from './FilterBar';
import { WEEK, hourInWords, useAlertWording } from './useAlertWording';

type Area = Pick<Alert, 'districtCode' | 'lat' | 'lng'>;

const districtArea = ({ code, lat, lng }: District): Area => ({ districtCode: code, lat, lng });
const cellArea = (point: Point): Area => ({ districtCode: null, ...coarseCell(point) });

/** A new alert starts from where and how far Home is searching. */
export function AlertForm({ alert, onClose }: { alert?: Alert; onClose(): void }): ReactElement {
  const words = useWords(alertStrings);
  const home = useWords(homeStrings);
  const { cancel } = useWords(commonStrings);
  const wording = useAlertWording();
  const { district, point } = useOrigin();
  const radiusKm = useStoredFilters((filters) => filters.radiusKm);
  const [pickingArea, setPickingArea] = useState(false);
  const form = useForm({
    initialValues: {
      ...(district ? districtArea(district) : cellArea(point)),
      radiusKm,
      days: WEEK,
      fromHour: 6,
      toHour: 24,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      ...alert,
    },
    schema: alertSchema,
    write: useSaveAlert(alert?.id),
    onDone() {
      showToast(words.saved);
      onClose();
    },
  });
  useDiscardGuard(form.dirty);
  const { values } = form;
  const { days, fromHour, toHour } = values;
  const setArea = (area: Area): void => form.setAll({ ...values, ...area });

  return (
    <Panel ink="gold" spacing="md">
      <Text variant="heading" color="gold" role="heading">
        {alert ? words.editAlert : words.newAlert}
      </Text>
      <FieldFrame
        label={words.area}
        error={form.errorOf('districtCode')}
        hint={values.districtCode ? undefined : words.cellHint}
      >
        <Button
          small
          ink="blue"
          icon="mapPin"
          label={wording.area(values)}
          spokenLabel={home.area(wording.area(values))}
          onPress={() => setPickingArea(true)}
        />
      </FieldFrame>
      <FieldFrame label={home.radius}>
        <ChipChoice
          label={home.radius}
          options={RADIUS_OPTIONS}
          value={values.radiusKm}
          onChange={(km) => form.set('radiusKm', km)}
        />
      </FieldFrame>
      <FieldFrame label={words.days} error={form.errorOf('days')}>
        <Row wrap role="group" aria-label={words.days}>
          {WEEK.map((day) => (
            <Chip
              key={day}
              label={words.day(day)}
              selected={days.includes(day)}
              onPress={() =>
                form.set(
                  'days',
                  days.includes(day) ? days.filter((one) => one !== day) : [...days, day],
                )
              }
            />
          ))}
        </Row>
      </FieldFrame>
      <Stepper
        label={words.fromHour}
        value={fromHour}
        shown={hourInWords(fromHour)}
        range={{ least: 0, most: toHour - 1 }}
        onChange={(hour) => form.set('fromHour', hour)}
      />
      <Stepper
        label={words.toHour}
        value={toHour}
        shown={hourInWords(toHour)}
        range={{ least: fromHour + 1, most: 24 }}
        onChange={(hour) => form.set('toHour', hour)}
      />
      <Row>
        <Button small grow ink="muted" label={cancel} onPress={onClose} />
        <Button small grow writes label={words.saveAlert} busy={form.busy} onPress={form.submit} />
      </Row>
      {pickingArea && (
        <AreaSheet
          near={values}
          onDistrict={(picked) => setArea(districtArea(picked))}
          onMyLocation={() =>
            void requestPosition().then((here) => here && setArea(cellArea(here)))
          }
          onClose={() => setPickingArea(false)}
        />
      )}
    </Panel>
  );
}
