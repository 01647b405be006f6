import { CodedError } from '@kinrelay/shared/common/CodedError';
import { StoreKitBilling } from './StoreKitBilling';

const TRANSACTION = { transactionId: '1001', receipt: 'signed-transaction' };

function createBilling(listener = jest.fn()) {
  const storeKit = {
    purchase: jest.fn(async () => 'purchased'),
    restoreTransactions: async () => [TRANSACTION],
    getUnfinishedTransactions: jest.fn(async () => [TRANSACTION]).mockResolvedValueOnce([]),
    finishTransaction: jest.fn(),
    observeTransactions: jest.fn(),
    onTransactionUpdate: jest.fn(),
  };
  const billing = new StoreKitBilling(storeKit);
  billing.onReceipt(listener);
  return { billing, storeKit, listener };
}

it('is unavailable without the native module', () => {
  expect(new StoreKitBilling(null).isAvailable).toBe(false);
});

it('finishes a purchase after the listener accepts its receipt', async () => {
  const { billing, storeKit, listener } = createBilling();

  await billing.purchase('product', 'account');

  expect(listener).toHaveBeenCalledWith('signed-transaction');
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('1001');
});

it('leaves a purchase unfinished when the server is unreachable', async () => {
  const { billing, storeKit } = createBilling(jest.fn().mockRejectedValue(new Error('offline')));

  await expect(billing.purchase('product', 'account')).rejects.toThrow('offline');

  expect(storeKit.finishTransaction).not.toHaveBeenCalled();
});

it('finishes a transaction that has expired', async () => {
  const { storeKit } = createBilling(
    jest.fn().mockRejectedValue(new CodedError('receipt_expired', 'expired'))
  );

  await storeKit.onTransactionUpdate.mock.calls[0][0](TRANSACTION);

  expect(storeKit.finishTransaction).toHaveBeenCalledWith('1001');
});

it('delivers no receipt for a cancelled purchase', async () => {
  const { billing, storeKit, listener } = createBilling();
  storeKit.purchase.mockResolvedValue('cancelled');

  const outcome = await billing.purchase('product', 'account');

  expect(outcome).toBe('cancelled');
  expect(listener).not.toHaveBeenCalled();
});

it('reports a StoreKit failure as store_unavailable', async () => {
  const { billing, storeKit } = createBilling();
  storeKit.purchase.mockRejectedValue(new Error('networkError'));

  await expect(billing.purchase('product', 'account')).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

it('delivers each restored receipt', async () => {
  const { billing, listener } = createBilling();

  await billing.restore();

  expect(listener).toHaveBeenCalledWith('signed-transaction');
});
