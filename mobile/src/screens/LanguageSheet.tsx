import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ui/ListGroup';
import { ChoiceRow } from '../components/ui/ListRow';
import { Sheet } from '../components/ui/Sheet';
import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '../domain/language';
import { useLanguage } from '../i18n/LocaleProvider';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { changeLanguage } from '../store/profileThunks';

export function LanguageSheet({ navigation }: ScreenProps<'Language'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();

  function applyLanguage(language: Language) {
    dispatch(changeLanguage(language));
    navigation.goBack();
  }

  return (
    <Sheet title={t('settings.language')}>
      <ListGroup isFlush>
        {LANGUAGES.map(language => (
          <ChoiceRow
            key={language}
            label={LANGUAGE_ENDONYMS[language]}
            isSelected={language === currentLanguage}
            onPress={() => applyLanguage(language)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
