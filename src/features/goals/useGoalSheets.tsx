import { type ReactElement, useState } from 'react';

import { findChildShelf } from '@/domain/library/queries';
import type { ExternalCount, Goal } from '@/domain/records';
import { ExternalCountSheet } from '@/features/externalCounts/ExternalCountSheet';
import { useLibrary } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';

import { GoalSheet } from './GoalSheet';

/** Without its second argument, each sheet adds a new record. */
export interface GoalSheets {
  openGoalSheet: (shelfId: string, goal?: Goal) => void;
  openCountSheet: (shelfId: string, entry?: ExternalCount) => void;
}

type SheetRequest =
  | { kind: 'goal'; shelfId: string; goal?: Goal }
  | { kind: 'count'; shelfId: string; entry?: ExternalCount };

/** The caller renders `openSheet`. */
export function useGoalSheets(): { sheets: GoalSheets; openSheet: ReactElement | null } {
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const childShelf = useLibrary((library) => request && findChildShelf(library, request.shelfId));
  const closeSheet = (): void => setRequest(null);

  return {
    sheets: {
      openGoalSheet: (shelfId, goal) => setRequest({ kind: 'goal', shelfId, goal }),
      openCountSheet: (shelfId, entry) => setRequest({ kind: 'count', shelfId, entry }),
    },
    openSheet:
      request && childShelf ? (
        <AccentScope accentColor={childShelf.child.accentColor}>
          {request.kind === 'goal' ? (
            <GoalSheet childShelf={childShelf} goal={request.goal} onClose={closeSheet} />
          ) : (
            <ExternalCountSheet
              shelfId={request.shelfId}
              bookId={null}
              subtitle={`${childShelf.child.name}’s whole shelf`}
              entry={request.entry}
              onClose={closeSheet}
            />
          )}
        </AccentScope>
      ) : null,
  };
}
