import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SpokenText } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useAppState } from '@/hooks/useAppState';
import { useFormat, type Format } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { useTapShield } from '@/hooks/useTapShield';
import { toMs } from '@/lib/format/instants';
import type { DrinkChange } from '@/lib/night/drinks';
import { selectUndoable } from '@/lib/store/state';

function describe({ before, after }: DrinkChange, format: Format): string {
  if (!after) return DRINKS.deleted(before?.name ?? '');
  return before
    ? DRINKS.edited(after.name)
    : DRINKS.added(after.name, format.time(toMs(after.consumedAt)));
}

export function UndoBar({ nightId }: { nightId: string }): ReactNode {
  const format = useFormat();
  const undoable = useDeferredValue(useAppState(selectUndoable));
  if (undoable?.night.id !== nightId) return null;
  // Each change gets a new bar, so that it is spoken again and shows no earlier failure.
  return <Offer key={undoable.night.updatedAt} text={describe(undoable, format)} />;
}

function Offer({ text }: { text: string }): ReactNode {
  const { undo } = useActions();
  const { save, problem } = useSave();
  const shield = useTapShield();
  return (
    <Card fill="accentFill" style={styles.bar}>
      <View style={styles.words}>
        <SpokenText
          testID="undo-text"
          variant="row"
          tone={problem ? 'danger' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {problem ?? text}
        </SpokenText>
      </View>
      <Button
        small
        look="plain"
        icon="undo"
        label={DRINKS.undo}
        testID="undo"
        onPress={() => {
          shield();
          void save(undo);
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.button,
  },
  words: { flex: 1 },
});
