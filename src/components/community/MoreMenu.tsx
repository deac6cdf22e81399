import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Mini } from '@core/card/types';
import { useMe } from '@/api/session';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { confirm } from '../confirm';
import { IconButton } from '../IconButton';
import type { MenuItem } from '../MenuRow';
import { useSafetyMenu } from '../moderation/useSafetyMenu';
import { MenuSheet } from '../Sheet';

interface MoreMenuProps {
  label: string;
  type: 'post' | 'comment';
  subject: { id: string; author: Mini };
  /** What is asked before deleting. */
  question: { title: string; body: string };
  /** Left out where it cannot be edited. */
  onEdit?: () => void;
  onDelete(): void;
  onBlocked?: () => void;
}

/** Edit and Delete on one's own words; Report and Block on anyone else's. */
export function MoreMenu({
  label,
  type,
  subject,
  question,
  onEdit,
  onDelete,
  onBlocked,
}: MoreMenuProps): ReactElement {
  const words = useWords(commonStrings);
  const mine = useMe()?.id === subject.author.id;
  const safety = useSafetyMenu({
    targetType: type,
    targetId: subject.id,
    owner: subject.author,
    onBlocked,
  });
  // The items are held, because a recycled row may come to stand for something else.
  const [offered, setOffered] = useState<MenuItem[]>();

  const askToDelete = async (): Promise<void> => {
    if (await confirm({ ...question, yes: words.delete, destructive: true })) onDelete();
  };
  const own: MenuItem[] = [
    { icon: 'trash', ink: 'coral', label: words.delete, onPress: () => void askToDelete() },
  ];
  if (onEdit) own.unshift({ icon: 'pencil', label: words.edit, onPress: onEdit });

  return (
    <>
      <IconButton
        icon="moreHorizontal"
        ink="muted"
        label={label}
        onPress={() => setOffered(mine ? own : safety.items)}
      />
      {offered && <MenuSheet title={label} items={offered} onClose={() => setOffered(undefined)} />}
      {safety.sheet}
    </>
  );
}
