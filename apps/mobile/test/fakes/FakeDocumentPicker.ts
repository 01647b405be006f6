export class FakeDocumentPicker {
  pickFiles = jest.fn(async () => [
    { uri: 'file:///picked/IEP.pdf', fileName: 'IEP 2027.pdf', sizeBytes: 2048 },
  ]);
}
