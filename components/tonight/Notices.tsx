import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note, Problem } from '@/components/ui/Note';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { TONIGHT } from '@/constants/wording/tonight';
import { useActions, useAppState, useNowMs } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { checkClock } from '@/lib/night/clock';
import { startMsOf } from '@/lib/night/span';
import { latestLogs } from '@/lib/store/state';
import type { ActionResult } from '@/types/results';

export function useClockCheck(): ReturnType<typeof checkClock> {
  return useAppState((state) => checkClock(latestLogs(state), state.nowMs));
}

/** What holds with or without an active night. */
export function Notices(): ReactElement {
  const format = useFormat();
  const { dismissNotice } = useActions();
  const clock = useClockCheck();
  const autoEnded = useAppState(({ notices }) => notices);
  return (
    <>
      {clock !== 'agrees' && <ClockNotice repairable={clock === 'repairable'} />}
      {autoEnded.map((night) => (
        <Notice
          key={night.id}
          text={TONIGHT.autoEnded(format.date(startMsOf(night), 'day'))}
          answer={{
            label: COMMON.dismiss,
            testID: 'notice-dismiss',
            act: () => dismissNotice(night.id),
          }}
        />
      ))}
    </>
  );
}

function ClockNotice({ repairable }: { repairable: boolean }): ReactElement {
  const format = useFormat();
  const nowMs = useNowMs();
  const { repairClock } = useActions();
  const check = TONIGHT.checkClock(`${format.date(nowMs, 'full')}, ${format.time(nowMs)}`);
  return repairable ? (
    <Notice
      text={`${check} ${TONIGHT.countsAsNow}`}
      answer={{ label: TONIGHT.clockIsRight, testID: 'clock-repair', act: repairClock }}
    />
  ) : (
    <Notice text={`${check} ${TONIGHT.noSignal}`} />
  );
}

interface NoticeProps {
  text: string;
  answer?: { label: string; testID: string; act: () => Promise<ActionResult> };
}

function Notice({ text, answer }: NoticeProps): ReactElement {
  const { save, problem } = useSave();
  return (
    <Card testID="notice" style={styles.notice}>
      <View style={styles.words}>
        <Note spoken>{text}</Note>
        <Problem>{problem}</Problem>
      </View>
      {answer && (
        <Button
          small
          look="quiet"
          label={answer.label}
          testID={answer.testID}
          onPress={() => save(answer.act)}
          style={styles.answer}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  // The words take nearly all spare room, unless the answer wraps onto a line of its own.
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 200, gap: SPACE.xs },
  answer: { flexGrow: 1, flexShrink: 1 },
});
