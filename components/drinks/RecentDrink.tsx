import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useAppState } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { usePaint } from '@/hooks/usePaint';
import { formatGrams } from '@/lib/format/numbers';
import { gramsOf } from '@/lib/night/alcohol';
import { selectUndoable } from '@/lib/store/state';
import type { DrinkPreset } from '@/types/records';
import type { ActionResult } from '@/types/results';
import { WaitLine, type TileProps } from './DrinkTile';

interface Props extends TileProps {
  preset: DrinkPreset;
  save: (action: () => Promise<ActionResult>) => void;
}

/** Once removed it keeps its place, as its own Undo, so that nothing slides under the finger. */
export function RecentDrink({ preset, waitFor, terse, onLog, save }: Props): ReactElement {
  const paint = usePaint();
  const format = useFormat();
  const { removePreset, undo } = useActions();
  const removed = useAppState(({ presets }) => !presets.some(({ id }) => id === preset.id));
  const canUndo = useAppState((state) => {
    const deed = selectUndoable(state)?.deed;
    return deed?.verb === 'removed' && deed.preset.id === preset.id;
  });
  const grams = gramsOf(preset);

  return (
    <View>
      <View aria-hidden={removed} style={[styles.line, removed && styles.gone]}>
        <Tappable
          inPlace
          testID={removed ? undefined : 'tile-recent'}
          disabled={removed}
          onPress={() => onLog(preset)}
          style={[styles.tile, paint.fill.fill]}
        >
          <Text variant="strong" numberOfLines={2}>
            {preset.name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" tone="faint">
              {terse ? format.size(preset) : `${format.size(preset)} · ${formatGrams(grams)}`}
            </Text>
            {waitFor && (
              <View style={styles.wait}>
                <WaitLine>{waitFor(grams)}</WaitLine>
              </View>
            )}
          </View>
        </Tappable>
        <Button
          iconOnly
          icon="delete-outline"
          look="plain"
          label={DRINKS.forget(preset.name)}
          testID={removed ? undefined : 'recent-remove'}
          disabled={removed}
          onPress={() => save(() => removePreset(preset.id))}
        />
      </View>
      {removed && (
        <View style={styles.instead}>
          {canUndo && (
            <Button
              small
              look="quiet"
              label={DRINKS.undo}
              testID="undo"
              onPress={() => save(undo)}
            />
          )}
          <Text tone="faint" numberOfLines={1}>
            {preset.name}
          </Text>
          <Text tone="faint" style={styles.verb}>
            {DRINKS.verbs.removed}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  gone: { opacity: 0 },
  tile: {
    flex: 1,
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  // As wide with a wait as without, so that it wraps the same way.
  wait: { flexGrow: 1, flexBasis: 124 },
  instead: { position: 'absolute', inset: 0, flexDirection: 'row', alignItems: 'center', gap: 6 },
  verb: { flexShrink: 0 },
});
