import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { profileInputSchema, type ProfileInput } from '../../domain/profile/profileInput';

/** `onChange` receives each edit, valid or not. A field's error clears as soon as it is fixed. */
export function useProfileForm(
  defaultValues: ProfileInput,
  onChange: (input: ProfileInput) => void,
) {
  const form = useForm<ProfileInput>({ defaultValues, resolver: zodResolver(profileInputSchema) });
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (!name) return;
      if (form.getFieldState(name).invalid) void form.trigger(name);
      // The store freezes what it receives, and the form mutates its own arrays.
      reportChange(structuredClone(form.getValues()));
    });
    return () => subscription.unsubscribe();
  }, [form]);

  return form;
}
