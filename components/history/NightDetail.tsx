import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProjectionChart } from '@/components/chart/ProjectionChart';
import { createDraftKeeper } from '@/components/drinks/drafts';
import { DrinkFlow, type DrinkTask } from '@/components/drinks/DrinkFlow';
import { DrinkList } from '@/components/drinks/DrinkList';
import { UndoBar, useDrinkDeed } from '@/components/drinks/UndoBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Note } from '@/components/ui/Note';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { HISTORY } from '@/constants/wording/history';
import { TONIGHT } from '@/constants/wording/tonight';
import { useActions, useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { resumableLog, sameBody } from '@/lib/night/ending';
import { forecastNight } from '@/lib/night/forecast';
import { startMsOf } from '@/lib/night/span';
import type { EndedNight, NightLog } from '@/types/records';
import { ApplyProfileDialog, DeleteNightDialog } from './NightDialogs';
import { NightFacts } from './NightFacts';
import { describeVerdict } from './verdict';

interface Props {
  logs: NightLog[];
  log: NightLog<EndedNight>;
  opensEditing: boolean;
  onBack: () => void;
}

export function NightDetail({ logs, log, opensEditing, onBack }: Props): ReactElement {
  const { night, drinks } = log;
  const nightId = night.id;
  const profile = useProfile();
  const nowMs = useNowMs();
  const format = useFormat();
  const { resumeNight } = useActions();
  const { save, problem } = useSave();
  const deed = useDrinkDeed(nightId);
  const canResume = resumableLog(useLogs(), nowMs)?.night.id === nightId;
  const [drafts] = useState(createDraftKeeper);
  const [editing, setEditing] = useState(opensEditing);
  const [overlay, setOverlay] = useState<'delete' | 'profile' | DrinkTask | null>(null);
  const close = (): void => setOverlay(null);
  const forecast = forecastNight(logs, log, profile, nowMs);

  const footer = (
    <>
      {deed && <UndoBar deed={deed} />}
      <ButtonRow>
        {editing && (
          <Button
            small
            look="quiet"
            icon="add"
            label={HISTORY.addForgotten}
            testID="night-add-drink"
            onPress={() => setOverlay({ nightId, occasion: 'forgotten' })}
          />
        )}
        <Button
          small
          label={editing ? HISTORY.done : HISTORY.editDrinks}
          testID="night-edit"
          onPress={() => setEditing(!editing)}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Panel
        aboveTabBar
        title={format.date(startMsOf(night), 'full')}
        {...{ onBack, footer, problem }}
      >
        <View>
          <Peak night={night} atMs={forecast.estimate.peakAtMs} />
          <ProjectionChart forecast={forecast} />
        </View>
        <Section
          title={HISTORY.drinks}
          hint={editing && drinks.length > 0 ? HISTORY.editHint : undefined}
        >
          <DrinkList
            fill="fill"
            drinks={drinks}
            empty={HISTORY.noDrinks}
            onEdit={editing ? (drink) => setOverlay({ nightId, drink }) : undefined}
          />
        </Section>
        <NightFacts night={night} forecast={forecast} />
        {!sameBody(night, profile) && (
          <Button
            small
            look="quiet"
            label={HISTORY.applyProfile}
            testID="night-profile"
            onPress={() => setOverlay('profile')}
          />
        )}
        {canResume && (
          <Button
            small
            look="quiet"
            label={TONIGHT.resume}
            testID="detail-resume"
            onPress={() => save(resumeNight)}
          />
        )}
        <Button
          small
          look="quietDanger"
          label={HISTORY.deleteNight}
          testID="night-delete"
          onPress={() => setOverlay('delete')}
        />
      </Panel>

      {overlay === 'delete' && <DeleteNightDialog night={night} onClose={close} />}
      {overlay === 'profile' && <ApplyProfileDialog night={night} onClose={close} />}
      {overlay && typeof overlay === 'object' && (
        <DrinkFlow task={overlay} drafts={drafts} onClose={close} />
      )}
    </>
  );
}

function Peak({ night, atMs }: { night: EndedNight; atMs: number }): ReactElement {
  const format = useFormat();
  const verdict = describeVerdict(night, format);
  const ownPeak = night.peakBacPct > 0 ? HISTORY.peakAt(format.time(atMs)) : HISTORY.estimatedPeak;
  return (
    <View style={styles.peak}>
      <View accessible testID="night-peak" style={styles.figure}>
        <Text variant="caption" tone="faint">
          {night.peakCarriedIn ? HISTORY.peakCarriedIn : ownPeak}
        </Text>
        <Text variant="number">{format.bac(night.peakBacPct, night.judgedMaxBacPct)}</Text>
      </View>
      <Note icon={verdict.icon} tone={verdict.tone}>
        {verdict.text}
      </Note>
    </View>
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
  figure: { flexShrink: 1 },
});
