import { Image } from 'react-native';

import { Icon as AppIcon, type IconName } from '@/components/Icon';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
}

/** Takes the colour of the text around it. */
export function Icon({ name, size = 18 }: IconProps) {
  return <AppIcon name={name} size={size} color="currentColor" />;
}

export function DaywonIcon({ size }: Required<Pick<IconProps, 'size'>>) {
  const style = { width: size, height: size, borderRadius: size * 0.23 };
  return <Image aria-hidden source={require('../../assets/icons/icon.png')} style={style} />;
}
