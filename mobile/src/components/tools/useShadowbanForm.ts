import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { parsePastedTags } from '../../domain/tools/pastedTags';
import { useRequestAccess } from '../../hooks/useRequestAccess';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { shadowbanTextChanged, tagsChecked } from '../../store/toolsSlice';
import { usageCounted } from '../../store/usageSlice';
import { useShowToast } from '../ui/ToastProvider';

export function useShadowbanForm() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useRootNavigation();
  const requestAccess = useRequestAccess();
  const showToast = useShowToast();
  const language = useLanguage();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const text = useAppSelector(state => state.tools.shadowbanText);
  const { tags, error } = useMemo(() => parsePastedTags(text, language), [text, language]);
  const selectIsChecked = (state: RootState) =>
    !error && shallowEqual(state.tools.checkedTags, tags);
  const isChecked = useAppSelector(selectIsChecked);

  function changeText(nextText: string) {
    setIsSubmitted(false);
    store.dispatch(shadowbanTextChanged(nextText));
  }

  function clearText() {
    changeText('');
    showToast({
      message: t('tools.shadowban.cleared'),
      action: { label: t('common.undo'), onPress: () => changeText(text) },
    });
  }

  function runCheck() {
    store.dispatch(tagsChecked(tags));
    store.dispatch(usageCounted('shadowbanChecks'));
    navigation.navigate('ShadowbanResult');
  }

  function submitTags() {
    setIsSubmitted(true);
    if (error) return;
    Keyboard.dismiss();
    // Reading the store, not the rendered state, makes a double tap count once.
    if (selectIsChecked(store.getState())) navigation.navigate('ShadowbanResult');
    else requestAccess({ kind: 'shadowbanChecks' }, runCheck);
  }

  return {
    text,
    tagCount: tags.length,
    error: error === 'no_tags' && !isSubmitted ? null : error,
    isChecked,
    changeText,
    clearText,
    submitTags,
  };
}
