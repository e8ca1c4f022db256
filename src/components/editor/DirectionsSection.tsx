import { memo } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { canOverlapPreviousStep } from '../../domain/recipe/editSteps';
import type { Step } from '../../domain/recipe/types';
import { findMissingPreheat } from '../../domain/step';
import { useLineActions } from '../../hooks/useLineActions';
import { Banner } from '../feedback';
import { AppButton } from '../forms';
import { Column, SectionTitle } from '../layout';
import { useEditorContext } from './editorContext';
import { SortableLines } from './SortableLines';
import { StepCard } from './StepCard';

interface DirectionsSectionProps {
  steps: Step[];
  scrollRef: AnimatedRef<ScrollView>;
}

export const DirectionsSection = memo(
  ({ steps, scrollRef }: DirectionsSectionProps) => {
    const { openSheet } = useEditorContext();
    const { addPreheat } = useLineActions();
    const missingPreheat = findMissingPreheat(steps);
    return (
      <Column>
        <SectionTitle title="Directions" />
        {missingPreheat && (
          <Banner
            icon="stove"
            tone="neutral"
            message={`Step ${
              missingPreheat.index + 1
            } uses the oven, but nothing preheats it.`}
            action={{ label: 'Add a preheat step', onPress: addPreheat }}
          />
        )}
        <SortableLines
          list="steps"
          lines={steps}
          rowGap={12}
          scrollRef={scrollRef}
          renderLine={(step, index) => (
            <StepCard
              step={step}
              index={index}
              canOverlap={canOverlapPreviousStep(steps, index)}
            />
          )}
        />
        <AppButton
          variant="neutral"
          icon="plus"
          label="Add step"
          onPress={() => openSheet({ type: 'newLine', list: 'steps' })}
        />
      </Column>
    );
  },
);
