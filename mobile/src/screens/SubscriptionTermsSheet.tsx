import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { IconList } from '../components/ui/IconList';
import { Sheet } from '../components/ui/Sheet';

export function SubscriptionTermsSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('paywall.terms.title')}>
      <IconList
        items={[
          { icon: CreditCard, text: t('paywall.terms.payment') },
          { icon: RefreshCw, text: t('paywall.terms.renewal') },
          { icon: CircleX, text: t('paywall.terms.cancellation') },
        ]}
      />
    </Sheet>
  );
}
