import { useState, type ReactNode } from 'react';
import { OverlayHost } from '@/components/ui/Overlay';
import type { TimeValue } from '@/components/ui/TimeField';
import { DRINKS } from '@/constants/wording/drinks';
import { useProfile } from '@/hooks/useAppState';
import type { Forecast } from '@/lib/night/forecast';
import type { Drink } from '@/types/records';
import { drinkFormOf, emptyDrinkForm, type DrinkForm } from './drinkForm';
import { DrinkFormSheet } from './DrinkFormSheet';
import { TileSheet } from './TileSheet';

/** Null while the sheet is closed. */
export type DrinkTarget = Drink | 'new' | null;

interface Props {
  forecast: Forecast;
  target: DrinkTarget;
  onClose: () => void;
}

/** Stays mounted while closed, so that a half-typed drink survives a slip of the thumb. */
export function DrinkSheet({ forecast, target, onClose }: Props): ReactNode {
  const { volumeUnit } = useProfile();
  const [draft, setDraft] = useState<DrinkForm>();
  const [customTime, setCustomTime] = useState<TimeValue | null>(null);

  if (target === null) return null;
  if (target !== 'new') {
    const initial = drinkFormOf(target, volumeUnit);
    return (
      <DrinkFormSheet
        forecast={forecast}
        drink={target}
        initial={initial}
        onClose={() => onClose()}
      />
    );
  }
  return (
    <OverlayHost label={DRINKS.addTitle}>
      {customTime ? (
        <DrinkFormSheet
          forecast={forecast}
          initial={{ ...(draft ?? emptyDrinkForm(volumeUnit)), time: customTime }}
          onClose={(unsaved) => {
            setDraft(unsaved);
            setCustomTime(null);
            onClose();
          }}
        />
      ) : (
        <TileSheet forecast={forecast} onCustom={(ms) => setCustomTime({ ms })} onClose={onClose} />
      )}
    </OverlayHost>
  );
}
