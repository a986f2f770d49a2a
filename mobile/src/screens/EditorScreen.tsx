import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GenerationStatus } from '../components/create/GenerationStatus';
import { AlternativeHooks } from '../components/editor/AlternativeHooks';
import { EditorActions } from '../components/editor/EditorActions';
import { EditorHeader } from '../components/editor/EditorHeader';
import { OmissionNotice } from '../components/editor/OmissionNotice';
import { PostFields } from '../components/editor/PostFields';
import { PostPreview } from '../components/editor/PostPreview';
import { PostSubscriber } from '../components/editor/PostSubscriber';
import { ReachCheck } from '../components/editor/ReachCheck';
import { SharingOptions } from '../components/editor/SharingOptions';
import { usePostSelector } from '../components/editor/usePostSelector';
import { PostStatusRow } from '../components/schedule/PostStatusRow';
import { DeferredMount } from '../components/ui/DeferredMount';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { StackHeader } from '../components/ui/StackHeader';
import { useGeneration } from '../hooks/useGeneration';
import type { ScreenProps } from '../navigation/routes';
import { closeEditor } from '../store/editorThunks';
import { useAppDispatch } from '../store/hooks';
import { regeneratePost } from '../store/writingThunks';

const MODES = ['edit', 'preview'] as const;

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const post = usePostSelector(postId, ({ network, status }) => ({ network, status }));
  const generation = useGeneration(signal => dispatch(regeneratePost(postId, signal)));

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(closeEditor(postId))),
    [dispatch, navigation, postId],
  );

  if (!post) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon={FileX}
          title={t('editor.notFound')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const isReadOnly = post.status === 'published';
  return (
    <Screen
      header={<EditorHeader postId={postId} isReadOnly={isReadOnly} generation={generation} />}
      footer={
        <GenerationStatus generation={generation}>
          <EditorActions postId={postId} network={post.network} status={post.status} />
        </GenerationStatus>
      }
    >
      {!isReadOnly && (
        <SegmentedControl
          label={t('editor.mode.label')}
          options={MODES.map(value => ({ value, label: t(`editor.mode.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <DeferredMount>
        <PostStatusRow postId={postId} />
        <OmissionNotice postId={postId} network={post.network} />
        {isReadOnly || mode === 'preview' ? (
          <PostSubscriber postId={postId} component={PostPreview} />
        ) : (
          <>
            <PostSubscriber postId={postId} component={ReachCheck} />
            <PostFields postId={postId} />
          </>
        )}
        {!isReadOnly && <AlternativeHooks postId={postId} />}
        <SharingOptions postId={postId} />
      </DeferredMount>
    </Screen>
  );
}
