import { buildId } from './buildRecordSnapshot';

/** Builds a clean medical PDF that is linked to no part of the record. */
export function buildDocument(overrides = {}) {
  return {
    id: buildId(),
    title: 'Neurology report',
    fileName: 'Neurology report.pdf',
    category: 'medical',
    sectionKey: null,
    expiresOn: null,
    sizeBytes: 2048,
    mime: 'application/pdf',
    scanState: 'clean',
    rejectionReason: null,
    isPhoto: false,
    hasPreview: false,
    createdAt: '2027-03-01T12:00:00.000Z',
    ...overrides,
  };
}
