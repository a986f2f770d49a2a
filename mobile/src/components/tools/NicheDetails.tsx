import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { formatHashtags } from '../../domain/text/clipboard';
import { foldText } from '../../domain/text/fold';
import type { NicheSuggestion } from '../../domain/tools/suggestNiches';
import { useOpenCreate } from '../../hooks/useOpenCreate';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileChanged, selectProfile } from '../../store/profileSlice';
import { spacing, TRANSITION_DURATION_MS } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Separator } from '../ui/Separator';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/ToastProvider';

export function NicheDetails({ suggestion }: { suggestion: NicheSuggestion }) {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const openCreate = useOpenCreate();
  const showToast = useShowToast();
  const currentNiche = useAppSelector(selectProfile).niche;
  const { name, starterTags, postIdeas } = suggestion;

  function applyNiche() {
    dispatch(profileChanged({ niche: name }));
    system.playHaptic('success');
    showToast({
      message: t('tools.nicheFinder.results.changed', { niche: name }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(profileChanged({ niche: currentNiche })),
      },
    });
  }

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.details}>
      <Separator />
      <Section title={t('tools.nicheFinder.results.starterTags')}>
        <Text selectable color="hashtag">
          {formatHashtags(starterTags)}
        </Text>
      </Section>
      <Section title={t('tools.nicheFinder.results.postIdeas')}>
        <View>
          {postIdeas.map(({ hook, postType, text }) => (
            <ListRow
              key={hook}
              label={hook}
              description={t(`common.postType.${postType}`)}
              trailingIcon={SquarePen}
              onPress={() => openCreate({ idea: text })}
            />
          ))}
        </View>
      </Section>
      {foldText(currentNiche) === foldText(name) ? (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={t('tools.nicheFinder.results.current')}
        />
      ) : (
        <Button label={t('tools.nicheFinder.results.use')} onPress={applyNiche} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, marginTop: spacing.md },
});
