import type { DocumentBlock, DocumentSection } from '@kinrelay/shared/exports/documentModel';
import { Fragment, useState, type ReactNode, type Ref } from 'react';
import type { Text } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { SCOPE_ICONS } from '@/features/records/scopeIcons';
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout';
import { DocumentBlockView } from './DocumentBlockView';

const SECTION_ICONS: Record<DocumentSection['key'], IconName> = {
  ...SCOPE_ICONS,
  message: 'email-open-heart-outline',
  tasks: 'format-list-checks',
  restrictions: 'hand-back-left-outline',
  deadlines: 'calendar-clock-outline',
  documents: 'folder-outline',
};

function needsDivider(previousBlock: DocumentBlock | undefined, block: DocumentBlock): boolean {
  if (!previousBlock || previousBlock.type === 'subheading') {
    return false;
  }
  return previousBlock.type !== 'paragraph' || block.type !== 'paragraph';
}

interface DocumentSectionCardProps {
  section: DocumentSection;
  /** Shows only the heading until it is pressed. */
  isCollapsible?: boolean;
  headingRef?: Ref<Text>;
}

export function DocumentSectionCard({
  section,
  isCollapsible,
  headingRef,
}: DocumentSectionCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const isNarrowLayout = useIsNarrowLayout();
  const { key, title, isUrgent, blocks } = section;
  const chevron = isCollapsible && (
    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />
  );
  const heading = (
    <Row>
      {!isNarrowLayout && (
        <IconTile icon={SECTION_ICONS[key]} tone={isUrgent ? 'error' : 'primary'} />
      )}
      <Stack isFlexible>
        <AppText
          ref={headingRef}
          variant={isCollapsible ? 'cardTitle' : 'barTitle'}
          color={isUrgent ? 'error' : 'onSurface'}
          isHeading
        >
          {title}
        </AppText>
        {isNarrowLayout && chevron}
      </Stack>
      {!isNarrowLayout && chevron}
    </Row>
  );
  return (
    <Card>
      {isCollapsible ? (
        <Touchable
          label={title}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      {isExpanded &&
        blocks.map((block, index) => (
          <Fragment key={index}>
            {needsDivider(blocks[index - 1], block) && <Divider bold />}
            <DocumentBlockView block={block} />
          </Fragment>
        ))}
    </Card>
  );
}
