import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Problem } from './Note';

interface Props {
  problem: string;
  label: string;
  testID: string;
  onPress: () => void;
}

/** A failure that belongs to no form, and the one thing to do about it. */
export function FailureCard({ problem, ...button }: Props): ReactElement {
  return (
    <Card padded style={styles.card}>
      <Problem>{problem}</Problem>
      <Button small look="quiet" {...button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm },
});
