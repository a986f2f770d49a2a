import type { ReactNode } from 'react';

/** The props of a profile field, which onboarding and Settings share. */
export interface FieldProps<Value> {
  /** Shown above the field, inside the area that scrolls. */
  heading: ReactNode;
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
}
