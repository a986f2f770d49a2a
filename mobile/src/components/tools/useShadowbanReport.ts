import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NETWORK_RULES } from '../../data/networkRules';
import { formatHashtags } from '../../domain/text/clipboard';
import {
  buildCleanedTags,
  checkTags,
  selectDefaultReplacements,
  type ReplacementSelection,
} from '../../domain/tools/shadowban';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/profileSlice';
import { useShowToast } from '../ui/ToastProvider';
import { useToolContext } from './useToolContext';

export function useShadowbanReport() {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useShowToast();
  const context = useToolContext();
  const [network = 'instagram'] = useAppSelector(selectProfile).networks;
  const { checkedTags, shadowbanText } = useAppSelector(state => state.tools);
  const report = useMemo(
    () => checkTags(checkedTags, shadowbanText, context),
    [checkedTags, shadowbanText, context],
  );
  const [editedSelection, setEditedSelection] = useState<ReplacementSelection | null>(null);
  const selection =
    editedSelection ?? selectDefaultReplacements(report, NETWORK_RULES[network].hashtagMax);
  const cleanedTags = buildCleanedTags(report, selection);

  function selectReplacement(tag: string, replacement: string | undefined) {
    setEditedSelection(new Map(selection).set(tag, replacement));
  }

  async function copyCleanedTags() {
    try {
      await system.copyText(formatHashtags(cleanedTags));
      system.playHaptic('success');
      showToast({ message: t('tools.shadowban.copied', { count: cleanedTags.length }) });
    } catch {
      showToast({ message: t('tools.shadowban.copyFailed'), isError: true });
    }
  }

  return { report, network, selection, cleanedTags, selectReplacement, copyCleanedTags };
}
