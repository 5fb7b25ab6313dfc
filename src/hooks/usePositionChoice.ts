import { useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { resolvePosition } from '../services/checklist/positionChoice';
import { getPositionHint, type PositionHint } from '../services/checklist/positionHints';
import { isFixApproximate } from '../services/position/positionStatus';
import type { ChecklistDraft, PositionChoice } from '../types/checklist';
import type { Coordinate } from '../types/geo';
import { useIsOutsidePark } from './useIsOutsidePark';
import { useNow } from './useNow';
import { usePosition } from './usePosition';

interface PositionChoiceState {
  position: Coordinate | null;
  source: PositionChoice['source'];
  hint: PositionHint;
  setChoice(choice: PositionChoice): void;
}

/** Owns the form's `position`. Each new `pickedPosition` replaces the current choice. */
export function usePositionChoice(
  initialChoice: PositionChoice,
  pickedPosition: Coordinate | undefined,
): PositionChoiceState {
  const { control, resetField, setValue } = useFormContext<ChecklistDraft>();
  const { field } = useController({ control, name: 'position' });
  const seenAt = useWatch({ control, name: 'seenAt' });
  const [choice, setChoice] = useState(initialChoice);
  const status = usePosition(state => state.status);
  const isOutsidePark = useIsOutsidePark();
  const now = useNow();

  // Only the first precise fix is taken, because the car may drive on while the form is open.
  const isAwaitingFix = choice.source === 'automatic' && !choice.fix && !isOutsidePark;
  const firstFix = usePosition(state =>
    isAwaitingFix && state.status === 'current' && !isFixApproximate(state.fix) ? state.fix : null,
  );
  if (firstFix) {
    setChoice({ source: 'automatic', fix: firstFix });
  }

  useEffect(() => {
    if (pickedPosition) {
      setChoice({ source: 'map', coordinate: pickedPosition });
    }
  }, [pickedPosition]);

  useEffect(() => {
    const position = resolvePosition(choice, seenAt);
    if (choice.source === 'automatic') {
      // As the default value, it does not count as an unsaved change.
      resetField('position', { defaultValue: position });
    } else {
      setValue('position', position, { shouldDirty: true });
    }
  }, [choice, seenAt, resetField, setValue]);

  return {
    position: field.value,
    source: choice.source,
    hint: getPositionHint(choice, { status, isOutsidePark, seenAt, now }),
    setChoice,
  };
}
