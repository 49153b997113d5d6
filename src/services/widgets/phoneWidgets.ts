import { widgetsModule } from '../../../modules/widgets';
import type { Widgets } from './Widgets';

export const phoneWidgets: Widgets = { publish: (json) => widgetsModule.publish(json) };
