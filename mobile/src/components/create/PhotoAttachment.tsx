import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { suggestPhotoTopics } from '../../domain/writing/photoTopics';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { composerChanged, selectComposer } from '../../store/composerSlice';
import { changeComposerMedia } from '../../store/composerThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/profileSlice';
import { sizes, spacing } from '../../theme/metrics';
import { Chip, ChipGroup, RemovableChip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Photo } from '../ui/Photo';
import { Separator } from '../ui/Separator';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';
import { Touchable } from '../ui/Touchable';

const MAX_TOPIC_COUNT = 4;
const MAX_TOPIC_INPUT_LENGTH = 60;
const MAX_SUGGESTION_COUNT = 6;
const MIN_INPUT_WIDTH = 130;

export function PhotoAttachment({ photoPath }: { photoPath: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { niche, language } = useAppSelector(selectProfile);
  const { fontScale } = useWindowDimensions();
  const topics = useAppSelector(state => selectComposer(state).photoTopics);
  const suggestedTopics = useMemo(
    () => suggestPhotoTopics(niche, language).slice(0, MAX_SUGGESTION_COUNT),
    [niche, language],
  );

  // The topic being typed is already the last of `topics`, so Generate never misses it.
  const [topicInput, setTopicInput] = useState('');
  const typedTopic = topicInput.trim();
  const chipTopics = [...new Set(topics.at(-1) === typedTopic ? topics.slice(0, -1) : topics)];

  function setTopics(nextChipTopics: string[], nextInput = topicInput) {
    setTopicInput(nextInput);
    const photoTopics = [...nextChipTopics, nextInput.trim()].filter(topic => topic !== '');
    dispatch(composerChanged({ photoTopics }));
  }

  const commitTopicInput = () => setTopics([...new Set(topics)], '');

  return (
    <>
      <Separator />
      <View style={styles.row}>
        <Touchable
          aria-label={t('create.photo.change')}
          onPress={() => navigation.navigate('PhotoPicker')}
        >
          <Photo path={photoPath} style={styles.thumbnail} />
        </Touchable>
        <View style={styles.topics}>
          <ChipGroup>
            {chipTopics.map(topic => (
              <RemovableChip
                key={topic}
                label={topic}
                onRemove={() => setTopics(chipTopics.filter(other => other !== topic))}
              />
            ))}
            {chipTopics.length < MAX_TOPIC_COUNT && (
              <TextInput
                variant="body"
                label={t('create.photo.topicInput')}
                placeholder={t('create.photo.topicInput')}
                autoCapitalize="none"
                maxLength={MAX_TOPIC_INPUT_LENGTH}
                returnKeyType="done"
                value={topicInput}
                onChangeText={text => setTopics(chipTopics, text)}
                onBlur={commitTopicInput}
                style={[styles.input, { width: MIN_INPUT_WIDTH * fontScale }]}
              />
            )}
          </ChipGroup>
        </View>
        <IconButton
          icon={Trash2}
          iconSize={18}
          color="textSecondary"
          label={t('create.photo.remove')}
          onPress={() => dispatch(changeComposerMedia({ photoPath: null, photoTopics: [] }))}
        />
      </View>
      {chipTopics.length === 0 && (
        <View>
          <Text variant="footnote" color="textSecondary">
            {t('create.photo.topicPrompt')}
          </Text>
          <ChipGroup>
            {suggestedTopics.map(topic => (
              <Chip
                key={topic}
                icon={Plus}
                color="accentText"
                label={topic}
                accessibilityLabel={t('create.photo.addTopic', { topic })}
                onPress={() => setTopics([topic])}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget },
  topics: { flex: 1, marginLeft: spacing.sm },
  input: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget },
});
