import { useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import { recoverReels } from '../store/reelThunks';

export function useReelRecovery(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(recoverReels());
  }, [dispatch]);
}
