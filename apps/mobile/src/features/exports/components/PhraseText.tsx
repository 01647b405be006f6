import { formatPhrasePrefix } from '@kinrelay/shared/exports/blockBuilders';
import type { Phrase } from '@kinrelay/shared/exports/documentModel';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';

const TEXT_PROPS_BY_EMPHASIS = {
  strong: { variant: 'cardTitle' },
  urgent: { variant: 'cardTitle', color: 'error' },
  missing: { color: 'onSurfaceVariant' },
} as const;

interface PhraseTextProps {
  phrase: Phrase;
}

export function PhraseText({ phrase }: PhraseTextProps): ReactNode {
  const textProps = phrase.emphasis && TEXT_PROPS_BY_EMPHASIS[phrase.emphasis];
  return (
    <AppText selectable {...textProps}>
      {phrase.label ? (
        <AppText color="onSurfaceVariant">{formatPhrasePrefix(phrase)}</AppText>
      ) : null}
      {phrase.text}
    </AppText>
  );
}
