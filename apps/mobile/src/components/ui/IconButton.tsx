import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the icon on a tinted tile. */
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, tone }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {tone ? (
        <IconTile icon={icon} tone={tone} size={MIN_TARGET_SIZE} />
      ) : (
        <Icon name={icon} color="onSurface" size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
