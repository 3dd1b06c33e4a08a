import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { COMMON, NUMBER_PROBLEMS } from '@/constants/wording/common';
import { readAmount, switchUnit, typedAmount, type Amount } from '@/lib/format/amount';
import { rangeInUnit, UNITS, type Range, type Unit } from '@/lib/format/units';
import { Choice } from './Choice';
import { Field } from './Field';

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  name: FieldPathByValue<Form, Amount>;
  label: string;
  range: Range;
  /** Offers a choice between these. */
  units?: readonly Unit[];
  /** Makes the field optional, and is shown in it while it is empty. */
  whenEmpty?: number;
  testID: string;
}

function limitsIn(unit: Unit, range: Range): string {
  const { min, max } = rangeInUnit(range, unit);
  return NUMBER_PROBLEMS.limits(min, max, UNITS[unit].symbol);
}

function errorFor(amount: Amount, range: Range, optional: boolean): string | undefined {
  const { problem } = readAmount(amount, range);
  if (problem === 'empty' && optional) return undefined;
  if (problem === 'empty' || problem === 'out_of_range') {
    return NUMBER_PROBLEMS[problem](limitsIn(amount.unit, range));
  }
  if (problem === 'other_unit') return NUMBER_PROBLEMS.other_unit(UNITS[amount.unit].symbol);
  return problem && NUMBER_PROBLEMS[problem];
}

export function AmountField<Form extends FieldValues>(props: Props<Form>): ReactElement {
  const { control, name, label, range, units, whenEmpty, testID } = props;
  const optional = whenEmpty !== undefined;
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value: Amount) => errorFor(value, range, optional) },
  });
  const amount: Amount = field.value;

  return (
    <Field
      label={label}
      testID={testID}
      inputMode="decimal"
      placeholder={whenEmpty?.toString()}
      value={amount.text}
      onChangeText={(text) => field.onChange(typedAmount(text, amount.unit))}
      onBlur={field.onBlur}
      hint={limitsIn(amount.unit, range)}
      // An empty field is no error until the user has been in it.
      error={
        amount.text !== '' || fieldState.isTouched ? errorFor(amount, range, optional) : undefined
      }
      suffix={units ? undefined : UNITS[amount.unit].symbol}
      beside={
        units && (
          <Choice
            label={COMMON.unitOf(label)}
            options={units.map((unit) => ({
              value: unit,
              label: UNITS[unit].symbol,
              testID: `unit-${unit}`,
            }))}
            value={amount.unit}
            onChange={(unit) => field.onChange(switchUnit(amount, unit, range))}
          />
        )
      }
    />
  );
}
