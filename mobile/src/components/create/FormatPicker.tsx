import { useTranslation } from 'react-i18next';
import { NETWORK_RULES } from '../../data/networkRules';
import { composerChanged, selectComposerTarget } from '../../store/composerSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

export function FormatPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectComposerTarget);
  const { formats } = NETWORK_RULES[target.network];

  return (
    <Section title={t('create.format')}>
      <SegmentedControl
        label={t('create.format')}
        options={formats.map(value => ({ value, label: t(`common.format.${value}`) }))}
        value={target.format}
        onChange={format => dispatch(composerChanged({ format }))}
      />
    </Section>
  );
}
