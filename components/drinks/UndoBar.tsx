import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useAppState } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { announce } from '@/lib/device/announce';
import type { DrinkDeed } from '@/lib/store/action';
import { selectUndoable } from '@/lib/store/state';
import { toMs } from '@/lib/time/instants';

/** The last change to one of a night's drinks, while it can be taken back. */
export function useDrinkDeed(nightId: string | undefined): DrinkDeed | null {
  return useAppState((state) => {
    const deed = selectUndoable(state)?.deed;
    return deed && 'drink' in deed && deed.drink.nightId === nightId ? deed : null;
  });
}

interface Props {
  deed: DrinkDeed;
  onGround?: boolean;
  /** A line that shares the bar, to save room. */
  children?: ReactNode;
}

export function UndoBar({ deed, onGround, children }: Props): ReactElement {
  const format = useFormat();
  const { undo } = useActions();
  const { save, problem } = useSave();
  const { name, consumedAt } = deed.drink;
  const verb = DRINKS.verbs[deed.verb];
  const outcome = deed.verb === 'added' ? DRINKS.at(verb, format.time(toMs(consumedAt))) : verb;
  // Each deed is spoken, also one that reads like the last.
  useEffect(() => announce(problem ?? `${name} ${outcome}`), [deed, name, outcome, problem]);

  const look = { variant: 'row', tone: onGround ? 'onGround' : 'text' } as const;
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <View testID="undo-text" role="status" accessible style={styles.deed}>
          {!problem && (
            <Text {...look} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
              {name}
            </Text>
          )}
          <Text {...look} maxFontSizeMultiplier={1.3}>
            {problem ?? ` ${outcome}`}
          </Text>
        </View>
        {children}
      </View>
      <Button
        small
        look={onGround ? 'groundPlain' : 'plain'}
        icon="undo"
        label={DRINKS.undo}
        testID="undo"
        onPress={() => save(undo)}
        style={styles.undo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  words: { flex: 1 },
  deed: { flexDirection: 'row' },
  // A long name gives way, and the verb stays.
  name: { flexShrink: 1e5 },
  undo: { paddingRight: SPACE.xs },
});
