import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { NETWORK_NAMES, type NetworkId } from '../../domain/networks/network';
import { formatHashtags } from '../../domain/text/clipboard';
import { omissionsChanged, selectEditorSession } from '../../store/editorSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../ui/Banner';

export function OmissionNotice({ postId, network }: { postId: string; network: NetworkId }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const omissions = useAppSelector(state => selectEditorSession(state, postId)?.omissions);
  const { omittedFacts = [], omittedHashtags = [] } = omissions ?? {};

  const lines: string[] = [];
  if (omittedFacts.length > 0) {
    lines.push(
      t('editor.omissions.facts', {
        network: NETWORK_NAMES[network],
        facts: omittedFacts.join(' · '),
      }),
    );
  }
  if (omittedHashtags.length > 0) {
    lines.push(
      t('editor.omissions.hashtags', {
        count: omittedHashtags.length,
        tags: formatHashtags(omittedHashtags),
      }),
    );
  }
  if (lines.length === 0) return null;

  return (
    <Banner
      icon={Scissors}
      message={lines.join('\n')}
      action={{
        label: t('editor.omissions.dismiss'),
        onPress: () => dispatch(omissionsChanged({ postId })),
      }}
    />
  );
}
