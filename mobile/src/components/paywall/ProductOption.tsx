import type { TFunction } from 'i18next';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../services/BillingService';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';

export const PRODUCT_OPTION_HEIGHT = 62;

interface ProductOptionProps {
  product: Product;
  allProducts: Product[];
  isSelected: boolean;
  onSelect: () => void;
}

/** Rounds down, so that the saving is never overstated. */
function calculateSavingPercent(product: Product, allProducts: Product[]): number {
  const monthlyProduct = allProducts.find(candidate => candidate.period === 'month');
  if (product.period !== 'year' || !monthlyProduct) return 0;
  return Math.floor(100 * (1 - product.priceMicros / (12 * monthlyProduct.priceMicros)));
}

export function formatPrice({ period, displayPrice }: Product, t: TFunction): string {
  return t(`paywall.price.${period}`, { price: displayPrice });
}

export function ProductOption({ product, allProducts, isSelected, onSelect }: ProductOptionProps) {
  const { t } = useTranslation();
  const period = t(`paywall.period.${product.period}`);
  const price = formatPrice(product, t);
  const percent = calculateSavingPercent(product, allProducts);
  return (
    <Selectable
      role="radio"
      label={`${period}, ${price}`}
      isSelected={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
      <View style={styles.content}>
        <Text variant="bodyStrong">{period}</Text>
        <View style={styles.saving}>
          {percent > 0 && <Badge tone="success" label={t('paywall.saving', { percent })} />}
        </View>
        <Text>{price}</Text>
      </View>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: PRODUCT_OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  saving: { flexGrow: 1, flexDirection: 'row' },
});
