import { View } from 'react-native';

import { formatMinutes } from '../../domain/format';
import { formatOvenTemperature } from '../../domain/recipe/ovenTemperature';
import type { Step } from '../../domain/recipe/types';
import { getActiveMinutes, getTotalMinutes } from '../../domain/schedule';
import { createStylesHook, radii, spacing } from '../../theme';
import { EqualColumns } from '../layout';
import { AppText } from '../ui';

interface TimeTilesProps {
  steps: readonly Step[];
}

export function TimeTiles({ steps }: TimeTilesProps) {
  const styles = useStyles();
  const temperatureF = steps.find(
    step => step.ovenTemperatureF,
  )?.ovenTemperatureF;
  const tiles = [
    ['Total', formatMinutes(getTotalMinutes(steps))],
    ['Active', formatMinutes(getActiveMinutes(steps))],
    temperatureF
      ? ['Oven', formatOvenTemperature(temperatureF, steps)]
      : ['Steps', String(steps.length)],
  ];
  return (
    <EqualColumns>
      {tiles.map(([label, value]) => (
        <View key={label} accessible style={styles.tile}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText weight="semibold" isCentered>
            {value}
          </AppText>
        </View>
      ))}
    </EqualColumns>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));
