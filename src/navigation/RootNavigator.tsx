import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createStackNavigator,
  TransitionPresets,
} from '@react-navigation/stack';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useHasEditorDraft } from '../hooks/useHasEditorDraft';
import { CookingScreen } from '../screens/cooking/CookingScreen';
import { FullScreenTimerScreen } from '../screens/cooking/FullScreenTimerScreen';
import { ImageImportScreen } from '../screens/import/ImageImportScreen';
import { LinkImportScreen } from '../screens/import/LinkImportScreen';
import { PasteImportScreen } from '../screens/import/PasteImportScreen';
import { MealPlannerScreen } from '../screens/planner/MealPlannerScreen';
import { RecipeEditorScreen } from '../screens/recipes/RecipeEditorScreen';
import { RecipeScreen } from '../screens/recipes/RecipeScreen';
import { FileImportScreen } from '../screens/settings/FileImportScreen';
import { useTheme } from '../theme';
import { AlarmLayer } from './AlarmLayer';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

const DRAFT_STATE = { routes: [{ name: 'Tabs' }, { name: 'RecipeEditor' }] };

/** A task that is closed by its own button, because a swipe could discard input. */
const TASK_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};

/** Not `animation: 'none'`: that removes a covered screen's layout, and its lists would render every row. */
const FADE_OPTIONS = {
  ...TransitionPresets.ModalFadeTransition,
  animation: 'fade',
} as const;

const renderLayout: ComponentProps<typeof Stack.Navigator>['layout'] = ({
  children,
  state,
  navigation,
}) => (
  <>
    {children}
    <AlarmLayer route={state.routes[state.index]} navigation={navigation} />
  </>
);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const reducesMotion = useReducedMotion();
  const hasEditorDraft = useHasEditorDraft();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={hasEditorDraft ? DRAFT_STATE : undefined}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}>
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(reducesMotion && FADE_OPTIONS),
        }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Recipe" component={RecipeScreen} />
        <Stack.Screen name="MealPlanner" component={MealPlannerScreen} />
        <Stack.Screen name="FileImport" component={FileImportScreen} />
        <Stack.Group
          screenOptions={{
            ...TASK_OPTIONS,
            ...(reducesMotion && FADE_OPTIONS),
          }}>
          <Stack.Screen name="PasteImport" component={PasteImportScreen} />
          <Stack.Screen name="LinkImport" component={LinkImportScreen} />
          <Stack.Screen name="ImageImport" component={ImageImportScreen} />
          <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
          <Stack.Screen name="Cooking" component={CookingScreen} />
          <Stack.Screen
            name="FullScreenTimer"
            component={FullScreenTimerScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
