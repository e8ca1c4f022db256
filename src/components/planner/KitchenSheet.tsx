import { setKitchen } from '../../domain/schedule';
import type { Planner } from '../../hooks/usePlanner';
import { useSheet } from '../../hooks/useSheet';
import { AppButton, LabeledControl, Stepper } from '../forms';
import { Sheet } from '../modals';
import { AppText } from '../ui';

interface KitchenSheetProps {
  planner: Planner;
  onClose: () => void;
}

const MAX_COOK_COUNT = 6;
const MAX_OVEN_COUNT = 4;

export function KitchenSheet({
  planner: { meal, saveMeal },
  onClose,
}: KitchenSheetProps) {
  const sheet = useSheet(onClose);
  return (
    <Sheet
      controller={sheet}
      title="Your kitchen"
      footer={<AppButton label="Done" onPress={sheet.close} />}>
      <AppText color="secondaryText">
        The plan warns you when it needs more hands or ovens than this.
      </AppText>
      <LabeledControl label="Cooks">
        <Stepper
          accessibilityLabel="cooks"
          value={meal.cookCount}
          min={1}
          max={MAX_COOK_COUNT}
          onChange={cookCount =>
            saveMeal(setKitchen(meal, { ...meal, cookCount }))
          }
        />
      </LabeledControl>
      <LabeledControl label="Ovens">
        <Stepper
          accessibilityLabel="ovens"
          value={meal.ovenCount}
          min={1}
          max={MAX_OVEN_COUNT}
          onChange={ovenCount =>
            saveMeal(setKitchen(meal, { ...meal, ovenCount }))
          }
        />
      </LabeledControl>
    </Sheet>
  );
}
