import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../ui/EmptyState';

interface FailureViewProps {
  cause: 'launch' | 'render' | 'deletion';
  onRetry: () => void;
}

export function FailureView({ cause, onRetry }: FailureViewProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t(`common.failure.${cause}.title`)}
          message={t(`common.failure.${cause}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
