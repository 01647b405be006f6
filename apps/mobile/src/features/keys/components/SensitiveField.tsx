import { encryptField, type FieldLocation } from '@kinrelay/shared/keys/fieldEncryption';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useRecordKey } from '../hooks/useRecordKey';
import { useRevealState } from '../hooks/useRevealState';
import { tryDecryptField } from '../tryDecryptField';
import { MaskedValue } from './MaskedValue';
import { SensitiveFieldFrame } from './SensitiveFieldFrame';
import { UnreadableValue } from './UnreadableValue';

const LOST_VALUE_HELP =
  'The earlier entry is unavailable, because its key was lost. Enter it again.';

interface SensitiveFieldProps extends FieldLocation {
  record: RecordSnapshot;
  label: string;
  help?: string;
  error?: string;
  isMultiline?: boolean;
  ciphertext: string | null;
  /** Omit for a read-only field. Called with new ciphertext on every keystroke. */
  onChange?: (ciphertext: string | null) => void;
}

export function SensitiveField({
  record,
  label,
  help,
  error,
  isMultiline,
  ciphertext,
  onChange,
  ...location
}: SensitiveFieldProps): ReactNode {
  const keyResult = useRecordKey(record);
  const [isRevealed, setIsRevealed] = useRevealState();
  const renderInFrame = (content: ReactNode): ReactNode => (
    <SensitiveFieldFrame label={label} help={error ?? help} isEditable={Boolean(onChange)}>
      {content}
    </SensitiveFieldFrame>
  );

  if (!ciphertext && !onChange && record.permissions.canReadSensitive) {
    return <LabelledValue label={label} value="Not answered yet" />;
  }
  if (!keyResult.recordKey) {
    return renderInFrame(<UnreadableValue record={record} reason={keyResult.reason} />);
  }

  const { recordKey } = keyResult;
  const plaintext = ciphertext ? tryDecryptField(ciphertext, recordKey, location) : '';
  if (plaintext && !isRevealed) {
    return renderInFrame(<MaskedValue label={label} onReveal={() => setIsRevealed(true)} />);
  }
  if (onChange) {
    return (
      <TextField
        label={label}
        help={plaintext === null ? LOST_VALUE_HELP : help}
        error={error}
        value={plaintext ?? ''}
        onChangeText={(text) => {
          setIsRevealed(true);
          onChange(text.trim() ? encryptField(text, recordKey, location) : null);
        }}
        multiline={isMultiline}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
      />
    );
  }
  if (plaintext === null) {
    return renderInFrame(<UnreadableValue record={record} reason="noHolder" />);
  }
  return renderInFrame(
    <Row>
      <Stack isFlexible>
        <AppText variant="cardTitle" selectable>
          {plaintext}
        </AppText>
      </Stack>
      <Button
        label="Hide"
        accessibilityLabel={`Hide ${label}`}
        variant="text"
        isCompact
        onPress={() => setIsRevealed(false)}
      />
    </Row>
  );
}
