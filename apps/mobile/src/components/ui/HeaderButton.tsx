import type { ReactNode } from 'react';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  label: string;
  /** Replaces the label where it would not fit beside the title. */
  icon: IconName;
  onPress: () => void;
}

export function HeaderButton({ icon, ...buttonProps }: HeaderButtonProps): ReactNode {
  const isNarrowLayout = useIsNarrowLayout();
  return isNarrowLayout ? (
    <IconButton icon={icon} {...buttonProps} />
  ) : (
    <Button variant="text" isCompact {...buttonProps} />
  );
}
