import { atom, useAtom } from 'jotai';

/** It outlives the sheet but is not stored: the checklist is used in one sitting. */
const checkedKeysAtom = atom<Record<string, boolean>>({});

export function usePrepChecklist(mealId: string) {
  const [checkedKeys, setCheckedKeys] = useAtom(checkedKeysAtom);
  return {
    isChecked: (lineKey: string) =>
      checkedKeys[`${mealId}:${lineKey}`] ?? false,
    setChecked: (lineKey: string, isChecked: boolean) =>
      setCheckedKeys({ ...checkedKeys, [`${mealId}:${lineKey}`]: isChecked }),
  };
}
