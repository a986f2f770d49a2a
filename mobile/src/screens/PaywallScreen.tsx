import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  formatPrice,
  PRODUCT_OPTION_HEIGHT,
  ProductOption,
} from '../components/paywall/ProductOption';
import { usePaywall } from '../components/paywall/usePaywall';
import { AppIcon } from '../components/ui/AppIcon';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { IconList } from '../components/ui/IconList';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { StackHeader } from '../components/ui/StackHeader';
import { Text } from '../components/ui/Text';
import type { Restriction } from '../domain/quota/access';
import type { ScreenProps } from '../navigation/routes';
import { radii, spacing } from '../theme/metrics';

/** In a shorter window, the icon would push the plans out of view. */
const MIN_HEIGHT_FOR_ICON = 700;

const FREE_ALTERNATIVES: Partial<Record<Restriction, 'dailyLimit' | 'network'>> = {
  postsGenerated: 'dailyLimit',
  reelsExported: 'dailyLimit',
  shadowbanChecks: 'dailyLimit',
  network: 'network',
};

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { restriction } = route.params;
  const { productsQuery, status, purchaseProduct, restorePurchases } = usePaywall();
  const [tappedProductId, setTappedProductId] = useState<string | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === tappedProductId) ?? products[0];
  const freeAlternative = restriction && FREE_ALTERNATIVES[restriction];

  const header = (
    <StackHeader dismissal="close">
      <Button
        variant="text"
        label={t('paywall.restore')}
        isLoading={status === 'restoring'}
        isDisabled={status === 'purchasing'}
        onPress={restorePurchases}
      />
    </StackHeader>
  );

  const footer = (
    <>
      {status === 'pending' && (
        <Banner isAnnounced tone="accent" icon={Hourglass} message={t('paywall.outcome.pending')} />
      )}
      {(status === 'failed' || status === 'restoreFailed' || status === 'nothingToRestore') && (
        <Banner isAnnounced icon={CircleAlert} message={t(`paywall.outcome.${status}`)} />
      )}
      <Button
        label={t('paywall.purchase')}
        isLoading={status === 'purchasing'}
        isDisabled={!selectedProduct || status === 'restoring'}
        onPress={() => selectedProduct && purchaseProduct(selectedProduct.id)}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {selectedProduct && `${formatPrice(selectedProduct, t)} · `}
        {t('paywall.renewal')}
      </Text>
    </>
  );

  return (
    <Screen hasGlow header={header} footer={footer}>
      <View style={styles.hero}>
        {hasRoomForIcon && <AppIcon size={72} />}
        <Text role="heading" variant="largeTitle" align="center">
          {t('paywall.title')}
        </Text>
        <Text color="textMuted" align="center">
          {restriction ? t(`paywall.restriction.${restriction}`) : t('paywall.pitch')}
        </Text>
      </View>
      <IconList
        items={[
          { icon: InfinityIcon, text: t('paywall.benefit.posts') },
          { icon: Zap, text: t('paywall.benefit.autopilot') },
          { icon: Globe, text: t('paywall.benefit.networks') },
          { icon: Wrench, text: t('paywall.benefit.tools') },
        ]}
      />
      {productsQuery.isPending &&
        [0, 1].map(index => (
          <Skeleton key={index} height={PRODUCT_OPTION_HEIGHT} borderRadius={radii.card} />
        ))}
      {productsQuery.isError && (
        <Banner
          icon={CloudOff}
          message={t('paywall.unavailable')}
          action={{ label: t('common.retry'), onPress: productsQuery.refetch }}
        />
      )}
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          allProducts={products}
          isSelected={product === selectedProduct}
          onSelect={() => setTappedProductId(product.id)}
        />
      ))}
      {freeAlternative && (
        <Text variant="footnote" color="textSecondary" align="center">
          {t(`paywall.freeAlternative.${freeAlternative}`)}
        </Text>
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('paywall.terms.link')}
          onPress={() => navigation.navigate('SubscriptionTerms')}
        />
        <Button
          variant="text"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
