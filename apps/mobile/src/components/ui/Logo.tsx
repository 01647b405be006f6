import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useAppTheme } from '@/theme/useAppTheme';
import logoImage from '../../../assets/logo.png';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 72 }: LogoProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Image
      aria-hidden
      source={logoImage}
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors.hero }}
    />
  );
}
