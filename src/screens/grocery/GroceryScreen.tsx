import { useState } from 'react';

import { GroceryHeader } from '../../components/grocery/GroceryHeader';
import { GroceryList } from '../../components/grocery/GroceryList';
import type { GrocerySheet } from '../../components/grocery/grocerySheet';
import { GrocerySheets } from '../../components/grocery/GrocerySheets';
import { ListedRecipes } from '../../components/grocery/ListedRecipes';
import { Screen, SplitView } from '../../components/layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';

export function GroceryScreen() {
  const { isTwoPane } = useWindowLayout();
  const [sheet, setSheet] = useState<GrocerySheet | null>(null);
  const list = <GroceryList onOpenSheet={setSheet} />;
  return (
    <Screen scrolls={false} isSplit hasTabBar>
      <SplitView
        primary={
          <>
            {/* The header stays in the primary pane, so folding keeps a half-typed item. */}
            <GroceryHeader onAdd={() => setSheet({ name: 'sources' })} />
            {isTwoPane ? <ListedRecipes /> : list}
          </>
        }
        secondary={list}
      />
      <GrocerySheets sheet={sheet} onChangeSheet={setSheet} />
    </Screen>
  );
}
