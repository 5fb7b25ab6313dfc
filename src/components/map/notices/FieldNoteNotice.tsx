import { type ReactElement, useCallback } from 'react';
import { useContent } from '../../../context/ContentContext';
import { usePosition } from '../../../hooks/usePosition';
import { findCoveringNotes } from '../../../services/map/fieldNotes';
import type { MapSelection } from '../../../types/map';
import type { PositionState } from '../../../types/position';
import { NoticePill } from './NoticePill';

interface FieldNoteNoticeProps {
  onSelect(selection: MapSelection): void;
}

/** Offers the nearest note whose radius covers the visitor's current position. */
export function FieldNoteNotice({ onSelect }: FieldNoteNoticeProps): ReactElement | null {
  const { fieldNotes } = useContent();
  const note = usePosition(
    useCallback(
      (state: PositionState) =>
        state.status === 'current' ? findCoveringNotes(fieldNotes, state.fix).at(0) : undefined,
      [fieldNotes],
    ),
  );
  if (!note) {
    return null;
  }
  return (
    <NoticePill
      icon="leaf"
      title={note.title}
      detail="Field note for where you are"
      onPress={() => onSelect({ kind: 'fieldNote', id: note.id })}
    />
  );
}
