import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Decorative: the name is always shown beside it. */
export function Avatar({ name, imageUri, size = 48 }: AvatarProps): ReactNode {
  const { colors } = useAppTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: colors.primaryContainer }]}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} style={shape} />
      ) : (
        <AppText variant={size > 56 ? 'pageTitle' : 'cardTitle'} color="primary" maxScale={1}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
