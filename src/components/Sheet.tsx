import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { showToast } from '@/api/toasts';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { animationRuntime } from './lateModule';
import { MenuRow } from './MenuRow';
import type { MenuItem } from './MenuRow';

export interface SheetProps {
  title: string;
  /** Runs once the sheet has gone. */
  onClose(): void;
  /** `close` slides the sheet away first. */
  children: ReactNode | ((close: () => void) => ReactNode);
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { unreachable } = useWords(commonStrings);
  const runtime = animationRuntime.useModule(() => {
    showToast(unreachable, 'bad');
    props.onClose();
  });
  return runtime ? <runtime.SheetFrame {...props} /> : null;
}

/** The chosen item runs after the sheet has gone: iOS cannot present anything while it is leaving. */
export function MenuSheet({
  title,
  items,
  onClose,
}: Omit<SheetProps, 'children'> & { items: MenuItem[] }): ReactElement {
  const [picked] = useState<{ item?: MenuItem }>({});
  const finish = (): void => {
    onClose();
    picked.item?.onPress();
  };
  return (
    <Sheet title={title} onClose={finish}>
      {(close) =>
        items.map((item) => (
          <MenuRow
            key={item.label}
            {...item}
            onPress={() => {
              picked.item = item;
              close();
            }}
          />
        ))
      }
    </Sheet>
  );
}
