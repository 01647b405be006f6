import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { shareApiFile } from '@/services/exportFiles';
import { sendQueuedEdits } from '@/store/sendQueuedEdits';

interface SharePdfButtonProps {
  record: RecordSnapshot;
  title: string;
  /** The document's API path below the record, such as `letter`. */
  documentPath: string;
  onShared?: () => void;
}

async function sharePdf({ record, title, documentPath }: SharePdfButtonProps): Promise<void> {
  // The server writes the PDF, so it needs the edits that the screen already shows.
  await sendQueuedEdits();
  await shareApiFile(`/records/${record.id}/${documentPath}/pdf`, {
    fileName: `${title} for ${record.name}.pdf`,
    mime: 'application/pdf',
  });
}

export function SharePdfButton(props: SharePdfButtonProps): ReactNode {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sharePdf(props),
    onSuccess: props.onShared,
  });
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Print or share"
        icon="printer-outline"
        variant="tonal"
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}
