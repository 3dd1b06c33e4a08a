import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

export function Notice({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <Card testID="notice" padded style={styles.notice}>
      <Note spoken>{text}</Note>
      {children}
    </Card>
  );
}

function AutoEndNotice({ night }: { night: EndedNight }): ReactElement {
  const { dismissNotice } = useActions();
  const { save, problem } = useSave();
  return (
    <Notice text={TONIGHT.autoEnded(formatDay(startMsOf(night)))}>
      <Problem>{problem}</Problem>
      <Button
        small
        look="quiet"
        label={TONIGHT.dismiss}
        testID="notice-dismiss"
        onPress={() => save(() => dismissNotice(night))}
      />
    </Notice>
  );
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
  notice: { gap: SPACE.sm, paddingVertical: SPACE.md },
});
