import type { Catalog } from '../en';
import { common } from './common';
import { create } from './create';
import { editor } from './editor';
import { media } from './media';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { plan } from './plan';
import { radar } from './radar';
import { reels } from './reels';
import { settings } from './settings';
import { today } from './today';
import { tools } from './tools';
import { widget } from './widget';

export const fr: Catalog = {
  common,
  create,
  editor,
  media,
  onboarding,
  paywall,
  plan,
  radar,
  reels,
  settings,
  today,
  tools,
  widget,
};
