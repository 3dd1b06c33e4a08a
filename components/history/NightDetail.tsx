import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProjectionChart } from '@/components/chart/ProjectionChart';
import { DrinkList } from '@/components/drinks/DrinkList';
import { DrinkSheet, type DrinkTarget } from '@/components/drinks/DrinkSheet';
import { UndoBar } from '@/components/drinks/UndoBar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Note } from '@/components/ui/Note';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { HISTORY } from '@/constants/wording/history';
import { useActions } from '@/hooks/useAppState';
import { useForecast } from '@/hooks/useForecast';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { formatDate } from '@/lib/format/times';
import { startMsOf } from '@/lib/night/clock';
import type { EndedNight, NightLog } from '@/types/records';
import { NightFacts } from './NightFacts';
import { verdictOf } from './verdict';

interface Props {
  logs: NightLog[];
  log: NightLog<EndedNight>;
  onBack: () => void;
}

export function NightDetail({ logs, log, onBack }: Props): ReactElement {
  const { night, drinks } = log;
  const forecast = useForecast(logs, log);
  const format = useFormat();
  const { deleteNight } = useActions();
  const { save, problem } = useSave();
  const [editing, setEditing] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [drinkTarget, setDrinkTarget] = useState<DrinkTarget>(null);
  const verdict = verdictOf(night);

  const footer = (
    <>
      <UndoBar nightId={night.id} />
      <View style={styles.buttons}>
        {editing && (
          <Button
            small
            look="quiet"
            icon="add"
            label={HISTORY.addForgotten}
            testID="night-add-drink"
            onPress={() => setDrinkTarget('new')}
            style={styles.button}
          />
        )}
        <Button
          small
          label={editing ? HISTORY.done : HISTORY.editDrinks}
          testID="night-edit"
          onPress={() => setEditing(!editing)}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <>
      <Panel aboveTabBar title={formatDate(startMsOf(night))} onBack={onBack} footer={footer}>
        <View style={styles.peak}>
          <View accessible testID="night-peak">
            <Text variant="caption" tone="faint">
              {night.peakBacPct > 0
                ? HISTORY.peakAt(format.time(forecast.estimate.peakAtMs))
                : HISTORY.estimatedPeak}
            </Text>
            <Text variant="number">{format.bac(night.peakBacPct, night.maxBacPct)}</Text>
          </View>
          <Note icon={verdict.icon} tone={verdict.tone}>
            {verdict.text}
          </Note>
        </View>
        <ProjectionChart forecast={forecast} />
        {/* While editing, the drinks move up beside the chart that they change. */}
        {!editing && <NightFacts night={night} forecast={forecast} />}
        <Section
          title={HISTORY.drinks}
          hint={editing && drinks.length > 0 ? HISTORY.editHint : undefined}
        >
          <DrinkList
            fill="fill"
            drinks={drinks}
            empty={HISTORY.noDrinks}
            onEdit={editing ? setDrinkTarget : undefined}
          />
        </Section>
        <Button
          small
          look="quietDanger"
          label={HISTORY.deleteNight}
          testID="night-delete"
          onPress={() => setDeleting(true)}
        />
      </Panel>

      <DrinkSheet forecast={forecast} target={drinkTarget} onClose={() => setDrinkTarget(null)} />
      {deleting && (
        <Dialog
          destructive
          title={HISTORY.deleteTitle}
          message={HISTORY.deleteMessage}
          confirmLabel={HISTORY.deleteNight}
          problem={problem}
          onConfirm={() => save(() => deleteNight(night), onBack)}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  peak: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
