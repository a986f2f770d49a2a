import { HomeWidget } from '../../../modules/home-widget';
import type { WidgetService } from '../WidgetService';

export function createDeviceWidget(): WidgetService {
  return {
    setTimeline: entries => HomeWidget.setTimeline(JSON.stringify(entries)),
    clear: () => HomeWidget.setTimeline('[]'),
  };
}
