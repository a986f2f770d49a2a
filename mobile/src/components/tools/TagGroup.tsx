import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TAG_STATUS_STYLES, type TagStatus } from './tagStatusStyles';

interface TagGroupProps {
  status: TagStatus;
  tagCount: number;
  children: ReactNode;
}

export function TagGroup({ status, tagCount, children }: TagGroupProps) {
  const { t } = useTranslation();
  const { icon, tone } = TAG_STATUS_STYLES[status];
  if (tagCount === 0) return null;
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Icon icon={icon} color={tones[tone].foreground} size={17} />
        <Text
          role="heading"
          variant="bodyStrong"
        >{`${t(`tools.flag.${status}`)} · ${tagCount}`}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
