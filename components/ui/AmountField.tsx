import { useState, type ReactElement } from 'react';
import { COMMON } from '@/constants/wording/common';
import { PROFILE } from '@/constants/wording/profile';
import {
  describeProblem,
  readAmount,
  switchUnit,
  typedAmount,
  type Amount,
  type Reading,
} from '@/lib/format/amount';
import { echoWeight, formatAmount, formatRange } from '@/lib/format/numbers';
import { UNITS, type Unit } from '@/lib/format/units';
import type { Range } from '@/types/range';
import { Choice } from './Choice';
import { Field } from './Field';

interface Props<In extends Unit> {
  amount: Amount<In>;
  onChange: (amount: Amount<In>) => void;
  label: string;
  range: Range;
  /** Offers a choice between these. */
  units?: readonly In[];
  /** Makes the field optional, and is shown in it while it is empty. */
  whenEmpty?: number;
  testID: string;
}

/** The value in another unit, where that can show a slip. Otherwise the limits. */
function hintFor({ value, unit }: Reading, selected: Unit, range: Range): string {
  if (value === undefined) return formatRange(range, unit);
  if (UNITS[unit].base === 'kg') return PROFILE.echo(echoWeight(value, unit));
  return unit === selected ? formatRange(range, unit) : PROFILE.echo(formatAmount(value, selected));
}

export function AmountField<In extends Unit>(props: Props<In>): ReactElement {
  const { amount, onChange, label, range, units, whenEmpty, testID } = props;
  const [stage, setStage] = useState<'untouched' | 'typing' | 'left'>('untouched');
  const reading = readAmount(amount, range);

  // "7" is on its way to "70", and an empty field is no error until the user has been in it.
  const unfinished =
    (reading.problem === 'too_small' && stage === 'typing') ||
    (reading.problem === 'empty' && (stage !== 'left' || whenEmpty !== undefined));

  function type(text: string, pounds: string): void {
    setStage('typing');
    onChange(typedAmount(text, amount.unit, pounds));
  }

  // Stones need the whole line for their two boxes.
  const unitsUnder = units?.some((unit) => unit === 'st');
  const unitChoice = units && (
    <Choice
      compact={!unitsUnder}
      label={COMMON.unitOf(label)}
      options={units.map((unit) => ({
        value: unit,
        label: UNITS[unit].symbol,
        testID: `unit-${unit}`,
      }))}
      value={amount.unit}
      onChange={(unit) => onChange(switchUnit(amount, unit))}
    />
  );
  const pounds = {
    'aria-label': PROFILE.pounds,
    testID: `${testID}-pounds`,
    value: amount.pounds,
    suffix: UNITS.lb.symbol,
    onChangeText: (text: string) => type(amount.text, text),
  };

  return (
    <Field
      label={label}
      testID={testID}
      inputMode="decimal"
      placeholder={whenEmpty?.toString()}
      value={amount.text}
      onChangeText={(text) => type(text, amount.unit === 'st' ? amount.pounds : '')}
      onBlur={() => setStage('left')}
      hint={hintFor(reading, amount.unit, range)}
      error={unfinished ? undefined : describeProblem(reading, range)}
      suffix={units && !unitsUnder ? undefined : UNITS[amount.unit].symbol}
      second={amount.unit === 'st' ? pounds : undefined}
      {...(unitsUnder ? { under: unitChoice } : { beside: unitChoice })}
    />
  );
}
