import { SCOPE_LABELS, type RecordScope } from '@kinrelay/shared/records/scopes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';

interface LinkOptionListProps {
  options: (RecordScope | null)[];
  value: RecordScope | null | undefined;
  onChange: (value: RecordScope | null) => void;
}

export function getLinkLabel(sectionKey: RecordScope | null): string {
  return sectionKey ? SCOPE_LABELS[sectionKey] : 'Not linked';
}

export function LinkOptionList({ options, value, onChange }: LinkOptionListProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Part of the record">
      {options.map((option) => (
        <Touchable
          key={String(option)}
          role="radio"
          label={getLinkLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          {option === value ? (
            <Icon name="check-circle" color="primary" />
          ) : (
            <Icon name="circle-outline" color="outline" />
          )}
          <AppText>{getLinkLabel(option)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
