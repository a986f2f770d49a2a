import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { NetworkLogo } from '../components/ui/NetworkLogo';
import { Sheet } from '../components/ui/Sheet';
import { useShowToast } from '../components/ui/ToastProvider';
import { NETWORK_NAMES, type NetworkId } from '../domain/networks/network';
import { useRequestAccess } from '../hooks/useRequestAccess';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectNetworkOptions } from '../store/networkSelectors';
import { selectPost } from '../store/postsSlice';
import { adaptPostToNetwork } from '../store/writingThunks';

export function AlsoPostOnScreen({ navigation, route }: ScreenProps<'AlsoPostOn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestAccess = useRequestAccess();
  const showToast = useShowToast();
  const post = useAppSelector(state => selectPost(state, route.params.postId));
  const options = useAppSelector(selectNetworkOptions).filter(
    ({ network }) => network !== post?.network,
  );

  function openAdaptedPost(network: NetworkId) {
    if (!post) return;
    navigation.replace('Editor', { postId: dispatch(adaptPostToNetwork(post, network)) });
    showToast({ message: t('editor.alsoPostOn.created', { network: NETWORK_NAMES[network] }) });
  }

  return (
    <Sheet title={t('editor.alsoPostOn.title')} subtitle={t('editor.alsoPostOn.subtitle')}>
      <ListGroup isFlush>
        {options.map(({ network, isLocked }) => (
          <ListRow
            key={network}
            leading={<NetworkLogo network={network} size={32} />}
            label={NETWORK_NAMES[network]}
            value={isLocked ? t('editor.alsoPostOn.locked') : undefined}
            trailingIcon={isLocked ? Lock : undefined}
            onPress={() =>
              requestAccess({ kind: 'network', network }, () => openAdaptedPost(network))
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
