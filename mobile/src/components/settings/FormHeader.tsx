import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { Button } from '../ui/Button';
import { StackHeader } from '../ui/StackHeader';

interface FormHeaderProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
}

/** Done closes the screen if `form` is valid, and otherwise shows its errors. */
export function FormHeader<Input extends FieldValues, Output>({
  title,
  form,
}: FormHeaderProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StackHeader title={title}>
      <Button
        variant="text"
        label={t('common.done')}
        onPress={form.handleSubmit(() => navigation.isFocused() && navigation.goBack())}
      />
    </StackHeader>
  );
}
