import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ALERTS } from '@core/alerts/schemas';
import type { Alert } from '@core/alerts/types';
import { useAlerts, useDeleteAlert } from '@/api/alerts';
import { useIsOnline } from '@/api/online';
import { itemsOf } from '@/api/paged';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { AlertForm } from '@/components/home/AlertForm';
import { useAlertWording } from '@/components/home/useAlertWording';
import { IconButton } from '@/components/IconButton';
import { Column, Panel } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { alertStrings } from '@/i18n/alerts';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';

export default function AlertsScreen(): ReactElement {
  const title = useWords(homeStrings).alerts;
  const { pitch } = useWords(alertStrings);
  return (
    <PlayersOnly title={title} pitch={pitch}>
      <Screen scroll title={title}>
        <Text color="muted">{pitch}</Text>
        <Alerts />
      </Screen>
    </PlayersOnly>
  );
}

function Alerts(): ReactElement {
  const words = useWords(alertStrings);
  const query = useAlerts();
  /** An alert's id or `new`. Until it is set, a player with no alerts gets the form at once. */
  const [editing, setEditing] = useState<string | null>();
  if (!query.data) return <QueryGap query={query} />;
  const alerts = itemsOf(query.data);
  const close = (): void => setEditing(null);

  if (editing === 'new' || (editing === undefined && alerts.length === 0))
    return <AlertForm onClose={close} />;
  const edited = alerts.find(({ id }) => id === editing);
  if (edited) return <AlertForm alert={edited} onClose={close} />;
  return (
    <>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} onEdit={() => setEditing(alert.id)} />
      ))}
      {alerts.length < MAX_ALERTS ? (
        <Button writes icon="plus" label={words.add} onPress={() => setEditing('new')} />
      ) : (
        <Text variant="caption" color="muted">
          {words.atLimit(MAX_ALERTS)}
        </Text>
      )}
    </>
  );
}

function AlertRow({ alert, onEdit }: { alert: Alert; onEdit(): void }): ReactElement {
  const words = useWords(alertStrings);
  const common = useWords(commonStrings);
  const wording = useAlertWording();
  const deletion = useDeleteAlert(alert.id);
  const disabled = !useIsOnline() || deletion.isPending;
  const place = `${wording.area(alert)} · ${alert.radiusKm} km`;
  const remove = async (): Promise<void> => {
    if (
      await confirm({
        title: words.deleteTitle,
        body: place,
        yes: common.delete,
        destructive: true,
      })
    )
      deletion.run();
  };
  return (
    <Panel spacing="none" style={styles.row}>
      <Column spacing="xs" grow>
        <Text variant="label">{place}</Text>
        <Text variant="caption" color="muted">
          {wording.times(alert)}
        </Text>
      </Column>
      <IconButton
        icon="pencil"
        label={`${common.edit}: ${place}`}
        disabled={disabled}
        onPress={onEdit}
      />
      <IconButton
        icon="trash"
        ink="coral"
        label={`${common.delete}: ${place}`}
        disabled={disabled}
        onPress={() => void remove()}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: gap.xs },
});
