/** The sheet that is open over the planner. */
export type PlannerSheet =
  | {
      name:
        | 'menu'
        | 'rename'
        | 'cancel'
        | 'delete'
        | 'recipes'
        | 'kitchen'
        | 'conflicts';
    }
  | { name: 'dish'; recipeId: string };
