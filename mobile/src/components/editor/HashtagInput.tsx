import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { parseHashtagInput } from '../../domain/text/hashtags';
import { useServices } from '../../services/ServicesContext';
import { hashtagInputChanged, selectEditorSession } from '../../store/editorSlice';
import { commitHashtagInput } from '../../store/editorThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveChanges } from '../../store/storageThunks';
import { sizes } from '../../theme/metrics';
import { ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { TextInput } from '../ui/TextInput';

const MIN_INPUT_WIDTH = 160;
const HAS_COMPLETE_TAG = /[^\s,;#][\s,;#]/;

const formSchema = z.object({
  text: z.string().refine(text => text.trim() === '' || parseHashtagInput(text).length > 0),
});

/** An input that follows the chips in `children` and turns typed or pasted text into more chips. */
export function HashtagInput({ postId, children }: { postId: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const text = useAppSelector(state => selectEditorSession(state, postId)?.hashtagInput ?? '');
  const { handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { text },
  });
  const submitText = handleSubmit(() => dispatch(commitHashtagInput(postId)));

  // The input's text is not persisted, and the system may terminate an app in the background.
  useEffect(
    () =>
      system.subscribeToAppState(appState => {
        if (appState !== 'background') return;
        dispatch(commitHashtagInput(postId));
        void dispatch(saveChanges());
      }),
    [dispatch, postId, system],
  );

  function handleChangeText(nextText: string) {
    dispatch(hashtagInputChanged({ postId, text: nextText }));
    if (HAS_COMPLETE_TAG.test(nextText)) dispatch(commitHashtagInput(postId));
  }

  return (
    <>
      <ChipGroup>
        {children}
        <TextInput
          variant="body"
          label={t('editor.hashtags.add')}
          placeholder={t('editor.hashtags.add')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={() => submitText()}
          onBlur={() => submitText()}
          style={[styles.input, { width: MIN_INPUT_WIDTH * fontScale }]}
        />
      </ChipGroup>
      <FieldError message={formState.errors.text && t('editor.hashtags.invalid')} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget },
});
