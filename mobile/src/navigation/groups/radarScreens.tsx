import type { Trend } from '../../domain/trends/trend';
import { TrendSheet } from '../../screens/TrendSheet';
import { RootStack, SHEET_OPTIONS } from '../RootStack';

export type RadarParamList = {
  /** The whole trend, because a refresh can remove it from its list while the sheet is open. */
  Trend: { trend: Trend };
};

export const radarScreens = (
  <RootStack.Screen name="Trend" component={TrendSheet} options={SHEET_OPTIONS} />
);
