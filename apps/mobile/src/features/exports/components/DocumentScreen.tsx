import type { DocumentSection } from '@kinrelay/shared/exports/documentModel';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { LastSyncedText } from '@/features/sync/components/LastSyncedText';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { DocumentSectionCard } from './DocumentSectionCard';

type SectionKey = DocumentSection['key'];

interface DocumentScreenProps extends ScreenProps {
  recordId: string;
  sections: DocumentSection[];
  /** Labels the buttons that stay under the header and scroll to a section. */
  shortcutLabels?: Partial<Record<SectionKey, string>>;
  isSectionCollapsible?: (section: DocumentSection) => boolean;
  /** Shown after the sections. */
  footnote: string;
  endAction?: ReactNode;
}

/** A screen of section cards. `children` are shown above them. */
export function DocumentScreen({
  recordId,
  sections,
  shortcutLabels,
  isSectionCollapsible,
  footnote,
  endAction,
  children,
  ...screenProps
}: DocumentScreenProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionViews = useRef<Partial<Record<SectionKey, View | null>>>({});

  const scrollToSection = (key: SectionKey): void => {
    if (contentRef.current) {
      sectionViews.current[key]?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top })
      );
    }
  };
  const shortcuts = sections.flatMap(({ key }) => {
    const label = shortcutLabels?.[key];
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
      {shortcuts.length > 0 && (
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
            <View
              key={section.key}
              collapsable={false}
              ref={(view) => {
                sectionViews.current[section.key] = view;
              }}
            >
              <DocumentSectionCard
                section={section}
                isCollapsible={isSectionCollapsible?.(section)}
              />
            </View>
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
