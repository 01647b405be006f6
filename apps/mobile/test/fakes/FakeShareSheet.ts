export class FakeShareSheet {
  shareFile = jest.fn(async () => undefined);
}
