import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import type { DrillPreview } from '@kinrelay/shared/drills/drillSchemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openDrillPreview } from '@/services/api/endpoints/drills';

interface DrillPreviewState {
  /** Held in memory only, and dropped when the time is up. */
  sections: DrillPreview['sections'] | undefined;
  isExpired: boolean;
  isOpening: boolean;
  error: unknown;
  openPreview: () => void;
}

export function useDrillPreview(recordId: string, drillId: string): DrillPreviewState {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: () => openDrillPreview(recordId, drillId),
  });

  useEffect(() => {
    if (!data) {
      return undefined;
    }
    const timer = setTimeout(() => {
      reset();
      setHasTimedOut(true);
    }, data.remainingMs);
    return () => clearTimeout(timer);
  }, [data, reset]);

  return {
    sections: data?.sections,
    isExpired: hasTimedOut || hasErrorCode(error, 'drill_closed'),
    isOpening: isPending,
    error,
    openPreview: mutate,
  };
}
