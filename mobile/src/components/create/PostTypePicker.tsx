import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POST_TYPES } from '../../domain/posts/post';
import { composerChanged, selectComposer } from '../../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { POST_TYPE_ICONS } from '../ui/postTypeIcons';
import { Section } from '../ui/Section';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';

export function PostTypePicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedType = useAppSelector(state => selectComposer(state).postType);

  return (
    <Section title={t('create.postType')}>
      <View role="radiogroup" aria-label={t('create.postType')} style={styles.grid}>
        {POST_TYPES.map(postType => (
          <View key={postType} style={styles.cell}>
            <Selectable
              role="radio"
              label={t(`common.postType.${postType}`)}
              isSelected={postType === selectedType}
              onPress={() => dispatch(composerChanged({ postType }))}
              style={[styles.option, postType === selectedType && styles.selected]}
            >
              <Icon icon={POST_TYPE_ICONS[postType]} size={18} />
              <Text variant="bodyStrong" style={styles.label}>
                {t(`common.postType.${postType}`)}
              </Text>
            </Selectable>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Padding replaces `gap`, so that two cells are exactly 50% each. A longer label takes a row.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
