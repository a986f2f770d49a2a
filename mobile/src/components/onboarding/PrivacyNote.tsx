import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function PrivacyNote() {
  const { t } = useTranslation();
  // Above the keyboard, a small phone needs the space for the focused field.
  if (useIsKeyboardVisible()) return null;
  return (
    <View style={styles.note}>
      <Icon icon={ShieldCheck} size={16} color="textSecondary" />
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {t('onboarding.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
