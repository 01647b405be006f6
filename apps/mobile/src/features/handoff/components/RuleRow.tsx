import type { HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { describeWorstCase, getRuleTimeline } from '@kinrelay/shared/handoff/ruleTimeline';
import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { useCheckInStore } from '@/store/useCheckInStore';
import { SPACING } from '@/theme/metrics';
import { RULE_DISPLAY } from '../ruleDisplay';
import { Timeline } from './Timeline';

interface RuleRowProps {
  successor: SuccessorSummary;
  trigger: HandoffTrigger;
}

export function RuleRow({ successor, trigger }: RuleRowProps): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const checkIn = useCheckInStore((state) => state.checkIn);
  const { recordId, memberId, name, rules, request } = successor;
  const rule = rules[trigger];
  const handlePress = (): void =>
    navigation.navigate('HandoffRule', { recordId, memberId, trigger });
  if (!rule) {
    return (
      <ListRow {...RULE_DISPLAY[trigger]} tone="neutral" description="Off" onPress={handlePress} />
    );
  }

  const { decideBy } = trigger === 'emergency' && request?.state === 'open' ? request : rule;
  return (
    <View>
      <ListRow
        {...RULE_DISPLAY[trigger]}
        description={describeWorstCase(rule)}
        onPress={handlePress}
      />
      <View style={styles.timeline}>
        <Timeline
          steps={getRuleTimeline({ ...rule, decideBy }, { now, checkIn, successorName: name })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
