/** The sheet that is open over Cooking. */
export type CookingSheet =
  | {
      name:
        | 'menu'
        | 'delay'
        | 'earlier'
        | 'conflicts'
        | 'ingredients'
        | 'finish'
        | 'cancel';
    }
  | { name: 'step' | 'check'; stepId: string };
