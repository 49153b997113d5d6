import { Icon } from '@/components/Icon';
import { widgetColors } from '@/constants/widgetArt';
import type { WidgetIcon } from '@/domain/widgets/format';

interface GlyphProps {
  icon: WidgetIcon;
  size: number;
  color?: string;
}

export function Glyph({ icon, size, color = widgetColors.text }: GlyphProps) {
  return <Icon name={`mdi:${icon}`} size={size} color={color} />;
}
