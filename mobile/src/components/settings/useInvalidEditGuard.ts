import { usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useShowToast } from '../ui/ToastProvider';

/** Keeps the screen open while `form` has an invalid edit, until the user fixes or discards it. */
export function useInvalidEditGuard<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const { isDirty, isValid } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !isValid, ({ data }) => {
    void form.trigger();
    showToast({
      message: t('settings.invalidEdit.message'),
      isError: true,
      action: {
        label: t('settings.invalidEdit.discard'),
        onPress: () => navigation.isFocused() && navigation.dispatch(data.action),
      },
    });
  });
}
