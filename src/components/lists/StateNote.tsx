import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gap } from '@/theme';
import { Button } from '../Button';
import type { ButtonProps } from '../Button';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

interface StateNoteProps {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. The first is the main one. */
  actions?: ButtonProps[];
}

/** Stands where content would: an empty list, a failure, a missing thing. */
export function StateNote({ icon, title, body, actions = [] }: StateNoteProps): ReactElement {
  return (
    <Column spacing="md" style={styles.note}>
      <Icon name={icon} color="edge" size={48} />
      <Text variant="heading" center>
        {title}
      </Text>
      {body ? (
        <Text color="muted" center>
          {body}
        </Text>
      ) : null}
      <Column style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} small ink={index === 0 ? 'gold' : 'blue'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gap.xl },
  actions: { minWidth: 200 },
});
