import type { ComponentType, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ProfileInput } from '../../domain/profile/profileInput';
import { CountryField } from './CountryField';
import type { FieldProps } from './fieldProps';
import { NetworksField } from './NetworksField';
import { NicheField } from './NicheField';
import { VoiceSamplesField } from './VoiceSamplesField';
import { WeeklyGoalField } from './WeeklyGoalField';

type FieldName = keyof ProfileInput;

const FIELD_COMPONENTS: { [Name in FieldName]: ComponentType<FieldProps<ProfileInput[Name]>> } = {
  niche: NicheField,
  country: CountryField,
  networks: NetworksField,
  voiceSamples: VoiceSamplesField,
  weeklyGoal: WeeklyGoalField,
};

interface ProfileFieldProps<Name extends FieldName> {
  name: Name;
  control: Control<ProfileInput>;
  heading: ReactNode;
}

export function ProfileField<Name extends FieldName>({
  name,
  control,
  heading,
}: ProfileFieldProps<Name>) {
  const { field, fieldState } = useController({ name, control });
  const Field: ComponentType<FieldProps<ProfileInput[Name]>> = FIELD_COMPONENTS[name];
  return (
    <Field
      heading={heading}
      value={field.value as ProfileInput[Name]}
      onChange={field.onChange}
      isInvalid={fieldState.invalid}
    />
  );
}
