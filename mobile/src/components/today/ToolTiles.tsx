import Compass from 'lucide-react-native/icons/compass';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canUseFeature } from '../../domain/quota/access';
import { useRequestAccess } from '../../hooks/useRequestAccess';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { selectAccess } from '../../store/accessSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { useFontScale } from '../ui/breakpoints';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MIN_TILE_WIDTH = 104;
const TOOLS = [
  { id: 'shadowban', routeName: 'ShadowbanCheck', icon: ShieldAlert, isPremium: false },
  { id: 'nicheFinder', routeName: 'NicheFinder', icon: Compass, isPremium: true },
  { id: 'insights', routeName: 'HashtagInsights', icon: Hash, isPremium: true },
] as const;

export function ToolTiles() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const requestAccess = useRequestAccess();
  const fontScale = useFontScale();
  const canUsePremiumTools = useAppSelector(state =>
    canUseFeature(selectAccess(state), { kind: 'premiumTool' }),
  );

  return (
    <View style={styles.row}>
      {TOOLS.map(({ id, routeName, icon, isPremium }) => {
        const title = t(`tools.${id}.title`);
        const isLocked = isPremium && !canUsePremiumTools;
        const openTool = () => navigation.navigate(routeName);
        return (
          <Card
            key={id}
            aria-label={isLocked ? t('today.lockedTool', { tool: title }) : title}
            onPress={isPremium ? () => requestAccess({ kind: 'premiumTool' }, openTool) : openTool}
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <View style={styles.icons}>
              <Icon icon={icon} size={22} color="accentText" />
              {isLocked && <Icon icon={Lock} size={14} color="textSecondary" />}
            </View>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.sm },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
  title: { fontSize: 13 },
});
