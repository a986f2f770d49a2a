/** A modal date and time picker, which is open for as long as it is mounted. */
export interface DateTimePickerProps {
  initialDate: Date;
  /** Android limits the day only, so the caller still validates the confirmed time. */
  minimumDate: Date;
  /** BCP 47. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
