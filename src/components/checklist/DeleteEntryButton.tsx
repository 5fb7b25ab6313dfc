import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';

export function DeleteEntryButton({ onConfirm }: { onConfirm(): void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete sighting"
        onPress={() => {
          Keyboard.dismiss();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-can-outline"
          title="Delete this sighting?"
          message="It will be removed from your checklist for good."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
