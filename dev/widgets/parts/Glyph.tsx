import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { widgetColors } from '@/constants/widgetArt';
import type { WidgetIcon } from '@/domain/widgets/format';

interface GlyphProps {
  icon: WidgetIcon;
  size: number;
  color?: string;
}

export function Glyph({ icon, size, color = widgetColors.text }: GlyphProps) {
  return <MaterialCommunityIcons aria-hidden name={icon} size={size} color={color} />;
}
