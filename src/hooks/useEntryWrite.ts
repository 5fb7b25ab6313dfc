import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { CHECKLIST_QUERY_KEY, useChecklistRepository } from '../context/ChecklistContext';
import { useShowToast } from '../context/ToastContext';
import type { ChecklistDraft } from '../types/checklist';

export type WriteKind = 'save' | 'delete';

interface WriteRequest {
  kind: WriteKind;
  executeWrite(): Promise<void>;
}

const SUCCESS_MESSAGES: Record<WriteKind, string> = {
  save: 'Sighting saved',
  delete: 'Sighting deleted',
};

interface EntryWrite {
  isPending: boolean;
  isCommitted: boolean;
  /** Null unless the latest write failed. */
  failedKind: WriteKind | null;
  /** Adds an entry if `entryId` is undefined. */
  saveEntry(entryId: string | undefined, draft: ChecklistDraft): void;
  deleteEntry(entryId: string): void;
}

/** Commits at most one write, so that a double tap saves once. A failed write can be repeated. */
export function useEntryWrite(): EntryWrite {
  const repository = useChecklistRepository();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);
  const { mutate, isPending, isSuccess, isError, variables } = useMutation({
    mutationFn: (request: WriteRequest) => request.executeWrite(),
    onSuccess(_, { kind }) {
      showToast(SUCCESS_MESSAGES[kind]);
    },
    onError() {
      isLocked.current = false;
    },
    // Also after a failure: a concurrent read can have seen the row before its rollback.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: CHECKLIST_QUERY_KEY });
    },
  });

  function startWrite(kind: WriteKind, executeWrite: () => Promise<void>): void {
    if (!isLocked.current) {
      isLocked.current = true;
      mutate({ kind, executeWrite });
    }
  }

  return {
    isPending,
    isCommitted: isSuccess,
    failedKind: isError ? variables.kind : null,
    saveEntry: (entryId, draft) =>
      startWrite('save', () =>
        entryId === undefined ? repository.addEntry(draft) : repository.updateEntry(entryId, draft),
      ),
    deleteEntry: entryId => startWrite('delete', () => repository.deleteEntry(entryId)),
  };
}
