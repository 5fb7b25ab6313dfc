import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** While `hasChanges`, asks before any navigation removes the screen, including system gestures. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <ConfirmDialog
        icon="pencil-off-outline"
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
