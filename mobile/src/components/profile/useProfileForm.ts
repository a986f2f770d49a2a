import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { profileInputSchema, type ProfileInput } from '../../domain/profile/profileInput';

const FIELD_NAMES = profileInputSchema.keyof().options;

/** `onChange` receives each edit, valid or not. A field's error clears as soon as it is fixed. */
export function useProfileForm(
  defaultValues: ProfileInput,
  onChange: (input: ProfileInput) => void,
) {
  const form = useForm<ProfileInput>({ defaultValues, resolver: zodResolver(profileInputSchema) });
  const reportChange = useEffectEvent(onChange);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const fieldName = FIELD_NAMES.find(candidate => candidate === name);
          if (!fieldName) return;
          if (form.getFieldState(fieldName).invalid) void form.trigger(fieldName);
          // The store freezes what it receives, and the form mutates its own arrays.
          reportChange(structuredClone(form.getValues()));
        },
      }),
    [form],
  );

  return form;
}
