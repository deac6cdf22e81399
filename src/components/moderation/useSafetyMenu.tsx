/** Report and Block, for the menu of anything that another player made. */
import { usePathname } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Mini } from '@core/card/types';
import { useSetBlocked } from '@/api/safety';
import { useMe } from '@/api/session';
import { showToast } from '@/api/toasts';
import { safetyStrings } from '@/i18n/safety';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { confirm } from '../confirm';
import type { MenuItem } from '../MenuRow';
import ReportSheet from './ReportSheet';
import type { ReportDraft, ReportTarget } from './ReportSheet';

type Owner = Pick<Mini, 'id' | 'nickname'>;

interface SafetyOptions extends ReportTarget {
  /** Null or undefined leaves Block out: not loaded yet, or a placeholder. */
  owner: Owner | null | undefined;
  /** A screen about that one thing passes `goBack`, since the thing is about to vanish. */
  onBlocked?(): void;
}

interface SafetyMenu {
  /** Empty for one's own things. */
  items: MenuItem[];
  /** Render it outside the menu, which has closed by the time this opens. */
  sheet: ReactElement | null;
}

export function useSafetyMenu({
  targetType,
  targetId,
  owner,
  onBlocked,
}: SafetyOptions): SafetyMenu {
  const words = useWords(safetyStrings);
  const me = useMe();
  const path = usePathname();
  const setBlocked = useSetBlocked();
  // The target is held, because a recycled list row may come to stand for something else.
  const [reporting, setReporting] = useState<ReportTarget | null>(null);
  const [drafts, setDrafts] = useState<Record<string, ReportDraft | undefined>>({});

  const report = (): void => {
    if (me || requireCard(path)) setReporting({ targetType, targetId });
  };
  const block = async ({ id: userId, nickname }: Owner): Promise<void> => {
    if (!me && !requireCard(path)) return;
    if (
      !(await confirm({
        title: words.blockTitle(nickname),
        body: words.blockBody,
        yes: words.blockYes,
        destructive: true,
      }))
    )
      return;
    const undo = { label: words.undo, onPress: () => setBlocked.run({ userId, blocked: false }) };
    const onDone = (): void => {
      showToast(words.blocked(nickname), 'plain', undo);
      onBlocked?.();
    };
    setBlocked.run({ userId, blocked: true }, { onDone });
  };

  const items: MenuItem[] = [{ icon: 'flag', label: words.report, onPress: report }];
  if (owner)
    items.push({
      icon: 'userX',
      ink: 'coral',
      label: words.block(owner.nickname),
      onPress: () => void block(owner),
    });

  return {
    items: me && me.id === owner?.id ? [] : items,
    sheet: reporting && (
      <ReportSheet
        target={reporting}
        draft={drafts[reporting.targetId]}
        onClose={(unsent) => {
          setDrafts({ [reporting.targetId]: unsent });
          setReporting(null);
        }}
      />
    ),
  };
}
