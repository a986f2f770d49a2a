import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Takes the local time as `YYYY-MM-DD HH:mm`. Like Android's picker, it accepts a past time. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(format(props.initialDate, 'yyyy-MM-dd HH:mm'));
  const date = parseISO(text);
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <TextInput
            accessibilityLabel="Date and time"
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Pressable role="button" disabled={!isValid(date)} onPress={() => props.onConfirm(date)}>
            <Text style={styles.action}>{props.confirmLabel}</Text>
          </Pressable>
          <Pressable role="button" onPress={props.onCancel}>
            <Text style={styles.action}>{props.cancelLabel}</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', padding: 12, backgroundColor: '#00000099' },
  panel: { borderRadius: 14, marginBottom: 24, backgroundColor: '#1C1C1E' },
  input: { padding: 32, fontSize: 22, textAlign: 'center', color: '#FFFFFF' },
  action: { padding: 16, fontSize: 18, textAlign: 'center', color: '#A09AFF' },
});
