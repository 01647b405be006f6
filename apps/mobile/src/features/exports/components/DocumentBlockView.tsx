import type { DocumentBlock, Phrase } from '@kinrelay/shared/exports/documentModel';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CallButton } from '@/components/ui/CallButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/theme/metrics';
import { PhraseText } from './PhraseText';

interface CallRowProps {
  phrase?: Phrase;
  children: ReactNode;
}

/** Puts a call button beside `children` when `phrase` is a phone number. */
function CallRow({ phrase, children }: CallRowProps): ReactNode {
  if (!phrase?.calleeName) {
    return <View>{children}</View>;
  }
  return (
    <Row>
      <View style={styles.fill}>{children}</View>
      <CallButton name={phrase.calleeName} phone={phrase.text} />
    </Row>
  );
}

function Fact({ phrase: { label, ...phrase } }: { phrase: Phrase }): ReactNode {
  return (
    <CallRow phrase={phrase}>
      <AppText variant="secondary">{label}</AppText>
      <Row gap="xs" isWrapping={phrase.isToday}>
        <PhraseText phrase={phrase} />
        {phrase.isToday && <StatusPill label="Today" tone="primary" />}
      </Row>
    </CallRow>
  );
}

function Entry({ title, phrases }: { title: string; phrases: Phrase[] }): ReactNode {
  const entryPhone = phrases.find((phrase) => phrase.calleeName && !phrase.label);
  return (
    <CallRow phrase={entryPhone}>
      <Stack gap="xxs">
        <AppText variant="barTitle">{title}</AppText>
        {phrases.map((phrase, index) =>
          phrase.isToday === undefined ? (
            <CallRow key={index} phrase={phrase === entryPhone ? undefined : phrase}>
              <PhraseText phrase={phrase} />
            </CallRow>
          ) : (
            <Fact key={index} phrase={phrase} />
          )
        )}
      </Stack>
    </CallRow>
  );
}

function Steps({ label, steps }: { label: string; steps: string[] }): ReactNode {
  return (
    <Stack gap="xs">
      <AppText variant="secondary">{label}</AppText>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <AppText variant="cardTitle" style={styles.stepNumber}>
            {index + 1}.
          </AppText>
          <AppText>{step}</AppText>
        </View>
      ))}
    </Stack>
  );
}

export function DocumentBlockView({ block }: { block: DocumentBlock }): ReactNode {
  switch (block.type) {
    case 'subheading':
      return (
        <AppText variant="label" color="primary" isHeading>
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <PhraseText phrase={block} />;
    case 'fact':
      return <Fact phrase={block} />;
    case 'steps':
      return <Steps label={block.label} steps={block.steps} />;
    case 'entry':
      return <Entry title={block.title} phrases={block.lines.flat()} />;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  step: { flexDirection: 'row', gap: SPACING.xs },
  stepNumber: { flexShrink: 0, minWidth: SPACING.md },
});
