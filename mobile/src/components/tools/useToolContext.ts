import { useMemo } from 'react';
import { useTagList } from '../../api/tagList';
import type { ToolContext } from '../../domain/tools/toolContext';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/profileSlice';

export function useToolContext(): ToolContext {
  const { language, niche } = useAppSelector(selectProfile);
  const tagList = useTagList();
  return useMemo(() => ({ language, niche, tagList }), [language, niche, tagList]);
}
