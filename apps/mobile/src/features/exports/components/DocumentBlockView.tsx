import type { DocumentBlock, Phrase } from '@kinrelay/shared/exports/documentModel';
import { Fragment, type ReactNode } from 'react';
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

/** Starts a new line at each label and after a phone number, since a screen is narrower than paper. */
function splitLine(phrases: Phrase[]): Phrase[][] {
  const lines: Phrase[][] = [];
  for (const [index, phrase] of phrases.entries()) {
    const currentLine = lines.at(-1);
    if (currentLine && !phrase.label && !phrases[index - 1]?.calleeName) {
      currentLine.push(phrase);
    } else {
      lines.push([phrase]);
    }
  }
  return lines;
}

function EntryLine({ phrases }: { phrases: Phrase[] }): ReactNode {
  const taperStep = phrases.find((phrase) => phrase.isToday !== undefined);
  if (taperStep) {
    return <Fact phrase={taperStep} />;
  }
  return (
    <CallRow phrase={phrases.find((phrase) => phrase.label)}>
      <AppText selectable>
        {phrases.map((phrase, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            <PhraseText phrase={phrase} />
          </Fragment>
        ))}
      </AppText>
    </CallRow>
  );
}

function Entry({ title, lines }: { title: string; lines: Phrase[][] }): ReactNode {
  return (
    <CallRow phrase={lines.flat().find((phrase) => phrase.calleeName && !phrase.label)}>
      <Stack gap="xxs">
        <AppText variant="cardTitle">{title}</AppText>
        {lines.flatMap(splitLine).map((phrases, index) => (
          <EntryLine key={index} phrases={phrases} />
        ))}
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
      return <Entry title={block.title} lines={block.lines} />;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  step: { flexDirection: 'row', gap: SPACING.xs },
  stepNumber: { flexShrink: 0, minWidth: SPACING.md },
});
