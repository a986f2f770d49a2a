import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radar from 'lucide-react-native/icons/radar';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { IconList } from '../components/ui/IconList';
import { Sheet } from '../components/ui/Sheet';

export function PrivacySheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.privacy.title')}>
      <IconList
        items={[
          { icon: Smartphone, text: t('settings.privacy.device') },
          { icon: EyeOff, text: t('settings.privacy.account') },
          { icon: Radar, text: t('settings.privacy.trends') },
          { icon: CreditCard, text: t('settings.privacy.purchases') },
          { icon: CloudOff, text: t('settings.privacy.backups') },
        ]}
      />
    </Sheet>
  );
}
