import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import type { FileSource } from '../hooks/useFilePicker';

const SOURCES = [
  {
    source: 'camera',
    title: 'Camera',
    description: 'Take a photo of a card or a letter',
    icon: 'camera-outline',
  },
  {
    source: 'library',
    title: 'Photos',
    description: 'Choose from your photo library',
    icon: 'image-outline',
  },
  {
    source: 'files',
    title: 'Files',
    description: 'PDF, Word, Excel, text or pictures',
    icon: 'folder-outline',
  },
] as const;

interface FileSourceListProps {
  /** Draws small buttons, for adding to files that are already chosen. */
  isCompact: boolean;
  onSelect: (source: FileSource) => void;
}

export function FileSourceList({ isCompact, onSelect }: FileSourceListProps): ReactNode {
  if (isCompact) {
    return (
      <Group title="Add more">
        <Row gap="xs" isWrapping>
          {SOURCES.map(({ source, title, icon }) => (
            <Button
              key={source}
              label={title}
              icon={icon}
              variant="tonal"
              isCompact
              onPress={() => onSelect(source)}
            />
          ))}
        </Row>
      </Group>
    );
  }
  return (
    <RowCard>
      {SOURCES.map(({ source, ...rowProps }) => (
        <ListRow key={source} {...rowProps} onPress={() => onSelect(source)} />
      ))}
    </RowCard>
  );
}
