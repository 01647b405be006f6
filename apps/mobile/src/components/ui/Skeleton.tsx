import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { Card } from './Card';
import { Row } from './Row';

const ROW_WIDTHS = ['70%', '45%', '60%'] as const;

export function Skeleton(): ReactNode {
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.outlineVariant };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {ROW_WIDTHS.map((width) => (
        <Card key={width}>
          <Row>
            <View style={[styles.tile, fill]} />
            <View style={[styles.line, fill, { width }]} />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  tile: { width: 40, height: 40, borderRadius: RADIUS.control },
  line: { height: SPACING.md, borderRadius: RADIUS.badge },
});
