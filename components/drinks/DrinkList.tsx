import { memo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DRINKS } from '@/constants/wording/drinks';
import { useFormat } from '@/hooks/useFormat';
import { formatGrams } from '@/lib/format/numbers';
import { toMs } from '@/lib/time/instants';
import type { Drink } from '@/types/records';
import type { ColorName } from '@/types/theme';
import { servingIcon } from './servingIcon';

interface Props {
  drinks: Drink[];
  empty: string;
  fill?: ColorName;
  /** Without it the list is read-only. */
  onEdit?: (drink: Drink) => void;
}

/** More than any usual night has. A night of 500 must not draw 500 rows. */
const PAGE = 30;

export function DrinkList({ drinks, empty, fill, onEdit }: Props): ReactElement {
  const [shown, setShown] = useState(PAGE);
  if (drinks.length === 0) {
    return (
      <Card fill={fill} padded>
        <Text tone="faint">{empty}</Text>
      </Card>
    );
  }
  return (
    <Card fill={fill}>
      {drinks.slice(0, shown).map((drink, index) => (
        <DrinkRow key={drink.id} drink={drink} divided={index > 0} onEdit={onEdit} />
      ))}
      {drinks.length > shown && (
        <Button
          small
          look="plain"
          label={DRINKS.showEarlier(drinks.length - shown)}
          testID="drinks-earlier"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}

interface RowProps extends Pick<Props, 'onEdit'> {
  drink: Drink;
  divided: boolean;
}

const DrinkRow = memo(function DrinkRow({ drink, divided, onEdit }: RowProps): ReactElement {
  const format = useFormat();
  const size = format.size(drink);
  const drunk = drink.share < 1 ? DRINKS.partOf(DRINKS.shares.get(drink.share), size) : size;
  return (
    <Row
      testID="drink-row"
      icon={servingIcon(drink)}
      title={drink.name}
      value={format.datedTime(toMs(drink.consumedAt))}
      caption={`${drunk} · ${formatGrams(drink.gramsAlcohol)}`}
      divided={divided}
      onPress={onEdit && (() => onEdit(drink))}
    />
  );
});
