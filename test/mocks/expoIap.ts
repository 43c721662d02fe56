import { Platform } from 'react-native';

export const { ErrorCode } = jest.requireActual('expo-iap');

const createInitialState = () => ({
  /** 'restricted' is a device that forbids purchases; 'offline' answers queries from its cache. */
  connection: 'online',
  price: '€4,49',
  productIds: ['cottontrail_premium'],
  purchases: [],
  cachedPurchases: [],
  queryErrorCode: null,
  canAcknowledge: true,
  finishedTransactions: [],
  requests: [],
  openRequest: null,
  signInPromptCount: 0,
  callLog: [],
  updateListeners: new Set(),
  errorListeners: new Set(),
  emittedTransactionIds: new Set(),
});

export const mockStore = createInitialState();
export const resetMockStore = () => Object.assign(mockStore, createInitialState());

const isIos = Platform.OS === 'ios';
const createError = (code) => Object.assign(new Error('Localized message'), { code });

export function buildPurchase(overrides = {}) {
  return {
    id: 'transaction-1',
    productId: 'cottontrail_premium',
    purchaseState: 'purchased',
    ...(isIos ? {} : { isAcknowledgedAndroid: false, purchaseToken: 'token-1' }),
    ...overrides,
  };
}

/** iOS suppresses a repeated transaction id. */
export function emitPurchase(purchase) {
  if (isIos && mockStore.emittedTransactionIds.has(purchase.id)) return;
  mockStore.emittedTransactionIds.add(purchase.id);
  mockStore.updateListeners.forEach((listener) => listener(purchase));
}

export function emitError(code) {
  mockStore.errorListeners.forEach((listener) => listener({ code, message: 'Localized message' }));
}

function takeOpenRequest() {
  const request = mockStore.openRequest;
  mockStore.openRequest = null;
  return request;
}

/** The ways in which the open store sheet can end. */
export const storeSheet = {
  complete(purchase = buildPurchase()) {
    mockStore.purchases = [purchase];
    emitPurchase(purchase);
    takeOpenRequest().resolve(isIos ? purchase : [purchase]);
  },
  fail(code) {
    emitError(code);
    takeOpenRequest().reject(createError(code));
  },
  resolveEmpty() {
    takeOpenRequest().resolve(isIos ? null : []);
  },
  /** Ask to Buy is an error on iOS; a pending payment is an ordinary update on Android. */
  defer() {
    if (isIos) storeSheet.fail(ErrorCode.DeferredPayment);
    else storeSheet.complete(buildPurchase({ purchaseState: 'pending' }));
  },
};

function throwQueryError(code) {
  if (isIos) emitError(code);
  throw createError(code);
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function purchaseUpdatedListener(listener) {
  mockStore.callLog.push('purchaseUpdatedListener');
  return addListener(mockStore.updateListeners, listener);
}

export const purchaseErrorListener = (listener) => addListener(mockStore.errorListeners, listener);

export async function initConnection() {
  mockStore.callLog.push('initConnection');
  if (mockStore.connection !== 'restricted') return true;
  if (isIos) return false;
  throw createError(ErrorCode.InitConnection);
}

export async function fetchProducts({ skus, type }) {
  if (mockStore.connection === 'offline') throwQueryError(ErrorCode.QueryProduct);
  return skus.flatMap((id) => {
    const isKnown = type === 'in-app' && mockStore.productIds.includes(id);
    if (isKnown) return [{ id, displayPrice: mockStore.price }];
    return isIos ? [] : [{ id, displayPrice: '' }];
  });
}

export async function getAvailablePurchases() {
  if (mockStore.queryErrorCode) throwQueryError(mockStore.queryErrorCode);
  return mockStore.connection === 'offline' ? mockStore.cachedPurchases : mockStore.purchases;
}

export async function restorePurchases() {
  if (isIos) {
    mockStore.signInPromptCount += 1;
    if (mockStore.connection === 'offline') throw createError(ErrorCode.UserCancelled);
  }
  await getAvailablePurchases();
}

export async function requestPurchase(request) {
  mockStore.requests.push(request);
  if (mockStore.openRequest) throw createError(ErrorCode.DeveloperError);
  return new Promise((resolve, reject) => {
    mockStore.openRequest = { resolve, reject };
  });
}

/** Android resolves even when the acknowledgement fails. */
export async function finishTransaction({ purchase, isConsumable }) {
  mockStore.finishedTransactions.push({ id: purchase.id, isConsumable });
  if (isIos && !mockStore.canAcknowledge) throw createError(ErrorCode.ServiceError);
  if (isIos || !mockStore.canAcknowledge) return;
  mockStore.purchases = mockStore.purchases.map((stored) =>
    stored.id === purchase.id ? { ...stored, isAcknowledgedAndroid: true } : stored,
  );
}
