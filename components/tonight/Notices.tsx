import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note, Problem } from '@/components/ui/Note';
import { SPACE } from '@/constants/theme';
import { TONIGHT } from '@/constants/wording/tonight';
import { useActions, useAppState, useNowMs } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { formatDay, formatDate } from '@/lib/format/times';
import { startMsOf } from '@/lib/night/clock';
import type { EndedNight } from '@/types/records';

interface Props {
  text: string;
  action?: ReactNode;
  problem?: string;
}

export function Notice({ text, action, problem }: Props): ReactElement {
  return (
    <Card testID="notice" style={styles.notice}>
      <View style={styles.words}>
        <Note spoken>{text}</Note>
        <Problem>{problem}</Problem>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

function AutoEndNotice({ night }: { night: EndedNight }): ReactElement {
  const { dismissNotice } = useActions();
  const { save, problem } = useSave();
  const dismiss = (
    <Button
      small
      look="quiet"
      label={TONIGHT.dismiss}
      testID="notice-dismiss"
      onPress={() => save(() => dismissNotice(night))}
    />
  );
  const text = TONIGHT.autoEnded(formatDay(startMsOf(night)));
  return <Notice text={text} action={dismiss} problem={problem} />;
}

/** What holds with or without an active night. */
export function Notices(): ReactElement {
  const format = useFormat();
  const nowMs = useNowMs();
  const clockBehind = useAppState(({ clockMs }) => clockMs < nowMs);
  const autoEnded = useAppState(({ notices }) => notices);
  return (
    <>
      {clockBehind && (
        <Notice text={TONIGHT.clockBehind(`${formatDate(nowMs)}, ${format.time(nowMs)}`)} />
      )}
      {autoEnded.map((night) => (
        <AutoEndNotice key={night.id} night={night} />
      ))}
    </>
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
  // The words take nearly all spare room, unless the action wraps onto a line of its own.
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 200, gap: SPACE.xs },
  action: { flexGrow: 1 },
});
