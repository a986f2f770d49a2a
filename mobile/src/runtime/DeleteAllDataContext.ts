import { createContext, useContext } from 'react';

export const DeleteAllDataContext = createContext<(() => void) | null>(null);

/** Returns a function that deletes all data and restarts the app at onboarding. */
export function useDeleteAllData(): () => void {
  const deleteAllData = useContext(DeleteAllDataContext);
  if (!deleteAllData) throw new Error('useDeleteAllData was called outside AppLauncher.');
  return deleteAllData;
}
