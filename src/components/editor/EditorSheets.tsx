import { countFreeLines } from '../../domain/recipe/formSchemas';
import { getTemperatureUnit } from '../../domain/recipe/ovenTemperature';
import type { Recipe } from '../../domain/recipe/types';
import type { EditorSheet } from './editorContext';
import { LineSheet } from './LineSheet';
import { NewLineSheet } from './NewLineSheet';
import { NoteLinesSheet } from './NoteLinesSheet';
import { SourceImageSheet } from './SourceImageSheet';
import { StepTimeSheet } from './StepTimeSheet';

interface EditorSheetsProps {
  sheet: EditorSheet;
  recipe: Recipe;
  onClose: () => void;
}

export function EditorSheets({ sheet, recipe, onClose }: EditorSheetsProps) {
  switch (sheet.type) {
    case 'newLine':
      return (
        <NewLineSheet
          list={sheet.list}
          freeLineCount={countFreeLines(recipe)}
          onClose={onClose}
        />
      );
    case 'line':
      return (
        <LineSheet
          recipe={recipe}
          reference={sheet.reference}
          focusesText={sheet.focusesText}
          onClose={onClose}
        />
      );
    case 'stepTime': {
      const index = recipe.steps.findIndex(step => step.id === sheet.id);
      const step = recipe.steps[index];
      return step ? (
        <StepTimeSheet
          step={step}
          number={index + 1}
          unit={getTemperatureUnit(recipe.steps)}
          onClose={onClose}
        />
      ) : null;
    }
    case 'noteLines':
      return <NoteLinesSheet notes={recipe.notes} onClose={onClose} />;
    case 'sourceImage':
      return (
        <SourceImageSheet
          images={recipe.sourceImages}
          initialIndex={sheet.imageIndex}
          onClose={onClose}
        />
      );
  }
}
