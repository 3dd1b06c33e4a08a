import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { WIPE } from '@/constants/wording/settings';
import { useActions } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { plainText } from '@/lib/format/typedText';

interface Props {
  onWiped?: () => void;
  onClose: () => void;
}

export function WipeDialog({ onWiped, onClose }: Props): ReactElement {
  const { deleteAllData } = useActions();
  const { save, problem } = useSave();
  const [typed, setTyped] = useState('');
  const matched = plainText(typed).replaceAll(' ', '') === WIPE.word;
  return (
    <Dialog
      destructive
      title={WIPE.title}
      message={WIPE.message}
      confirmLabel={WIPE.confirm}
      canConfirm={matched}
      problem={problem}
      onConfirm={() => save(deleteAllData, onWiped)}
      onCancel={onClose}
    >
      <Field
        label={WIPE.label}
        testID="wipe-word"
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
        matched={matched}
      />
    </Dialog>
  );
}
