import { StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../DateTimePicker';

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimePickerModal
      isVisible
      isDarkModeEnabled
      themeVariant="dark"
      mode="datetime"
      date={props.initialDate}
      minimumDate={props.minimumDate}
      locale={props.locale}
      is24Hour={uses24HourClock()}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      pickerStyleIOS={styles.picker}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
