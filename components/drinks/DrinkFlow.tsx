import { useState, type ReactNode } from 'react';
import { OverlayHost } from '@/components/ui/Overlay';
import { DRINKS } from '@/constants/wording/drinks';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useActions, useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { findLog, isActive } from '@/lib/night/logs';
import { NOW, occasionOfEdit, type Occasion, type When } from '@/lib/night/placement';
import { isQuiet } from '@/lib/night/quiet';
import type { Drink } from '@/types/records';
import type { DraftKeeper } from './drafts';
import { drinkFormOf, emptyDrinkForm, type DrinkForm } from './drinkForm';
import { DrinkFormSheet } from './DrinkFormSheet';
import { QuietQuestion } from './QuietQuestion';
import { TileSheet } from './TileSheet';

export interface DrinkTask {
  nightId: string;
  /** Left out, it is the same night, or whatever the user answers if that night is quiet. */
  occasion?: Occasion;
  when?: When;
  /** Logs the last drink again as soon as the occasion is known. */
  repeat?: boolean;
  /** The drink to edit, in place of adding one. */
  drink?: Drink;
}

interface Props {
  task: DrinkTask;
  drafts: DraftKeeper;
  onClose: () => void;
}

/** The steps of logging a drink: which night, if that is in doubt, then the tiles, then the form. */
export function DrinkFlow(props: Props): ReactNode {
  return (
    <OverlayHost label={props.task.drink ? DRINKS.editTitle : DRINKS.addTitles.same_night}>
      <CurrentStep {...props} />
    </OverlayHost>
  );
}

function CurrentStep({ task, drafts, onClose }: Props): ReactNode {
  const { nightId, drink } = task;
  const { volumeUnit } = useProfile();
  const { repeatDrink } = useActions();
  const { save, problem } = useSave();
  const nowMs = useNowMs();
  // The sheet closes as its drink is stored, and must not be drawn again on its way out.
  const logs = useAfterFrame(useLogs(nightId));
  const [occasion, setOccasion] = useState(task.occasion);
  const [custom, setCustom] = useState<Partial<DrinkForm>>();

  const log = findLog(logs, nightId);
  if (!log) return null;
  if (drink) {
    const destination = { logs, log, occasion: occasionOfEdit(log) };
    const initial = drinkFormOf(drink, volumeUnit);
    return <DrinkFormSheet {...{ destination, drink, initial, onClose }} />;
  }
  if (task.repeat || (!occasion && isActive(log) && isQuiet(log, nowMs))) {
    const repeat = (answer: Occasion): void =>
      void save(() => repeatDrink(nightId, answer), onClose);
    const onAnswer = task.repeat ? repeat : setOccasion;
    return <QuietQuestion {...{ log, problem, onAnswer, onClose }} />;
  }

  const destination = { logs, log, occasion: occasion ?? 'same_night' };
  return custom ? (
    <DrinkFormSheet
      {...{ destination, onClose }}
      initial={{ ...(drafts.recall(nightId, nowMs) ?? emptyDrinkForm(volumeUnit)), ...custom }}
      onLeave={(unsaved) => drafts.keep(nightId, unsaved, nowMs)}
    />
  ) : (
    <TileSheet
      {...{ destination, onClose }}
      firstWhen={task.when ?? NOW}
      onCustom={(ms) => setCustom(ms === null ? {} : { time: { ms, movesStart: true } })}
    />
  );
}
