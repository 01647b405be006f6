import type { DocumentSection } from '@kinrelay/shared/exports/documentModel';
import { useRef, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View, type Text } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { LastSyncedText } from '@/features/sync/components/LastSyncedText';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { DocumentSectionCard } from './DocumentSectionCard';

type SectionKey = DocumentSection['key'];

/** Labels the buttons that stay under the header and scroll to a section. */
const SHORTCUT_LABELS: Partial<Record<SectionKey, string>> = {
  protocols: 'Rescue',
  medications: 'Medications',
  contacts: 'Contacts',
  tasks: 'Tasks',
};

interface DocumentScreenProps extends ScreenProps {
  recordId: string;
  sections: DocumentSection[];
  hasShortcuts?: boolean;
  isSectionCollapsible?: (section: DocumentSection) => boolean;
  /** Shown after the sections. */
  footnote: string;
  endAction?: ReactNode;
}

/** A screen of section cards. `children` are shown above them. */
export function DocumentScreen({
  recordId,
  sections,
  hasShortcuts,
  isSectionCollapsible,
  footnote,
  endAction,
  children,
  ...screenProps
}: DocumentScreenProps): ReactNode {
  const { isReducedMotion } = useAppTheme();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const headingByKey = useRef<Partial<Record<SectionKey, Text | null>>>({});

  function scrollToSection(key: SectionKey): void {
    const heading = headingByKey.current[key];
    if (heading && contentRef.current) {
      heading.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: top - SPACING.xl, animated: !isReducedMotion });
        AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
      });
    }
  }

  const shortcuts = sections.flatMap(({ key }) => {
    const label = SHORTCUT_LABELS[key];
    return label ? (
      <Button
        key={key}
        label={label}
        accessibilityLabel={`Go to ${label}`}
        variant="tonal"
        tone="neutral"
        isCompact
        onPress={() => scrollToSection(key)}
      />
    ) : (
      []
    );
  });

  return (
    <Screen {...screenProps} isScrollable={false}>
      {hasShortcuts && (
        <View style={styles.column}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.shortcuts}
          >
            {shortcuts}
          </ScrollView>
        </View>
      )}
      <ScrollView ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={[styles.column, styles.content]}>
          {children}
          {sections.map((section) => (
            <DocumentSectionCard
              key={section.key}
              section={section}
              isCollapsible={isSectionCollapsible?.(section)}
              headingRef={(heading) => {
                headingByKey.current[section.key] = heading;
              }}
            />
          ))}
          <AppText variant="secondary">{footnote}</AppText>
          <LastSyncedText recordId={recordId} />
          {endAction}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  shortcuts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xl,
  },
});
