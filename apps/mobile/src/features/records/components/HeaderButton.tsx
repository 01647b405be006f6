import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';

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
