import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const SERVICE = { id: 1, uuid: 'service', deviceID: 'probe' };
const CHARACTERISTIC = {
  id: 2,
  uuid: 'characteristic',
  serviceUUID: 'service',
  isWritableWithResponse: false,
};
const CHARACTERISTIC_ID = { serviceUuid: 'service', characteristicUuid: 'characteristic' };

/** Replaces only the native module, so the library's own JavaScript runs. */
const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(async (id) => ({ id })),
  cancelDeviceConnection: jest.fn(async (id) => ({ id })),
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
  servicesForDevice: async () => [SERVICE],
  characteristicsForService: async () => [CHARACTERISTIC],
  writeCharacteristic: jest.fn(async () => CHARACTERISTIC),
  monitorCharacteristic: jest.fn(() => new Promise(() => {})),
  cancelTransaction: jest.fn(),
};
NativeModules.BlePlx = nativeModule;
// The library reads NativeModules.BlePlx when it is imported.
const { createBlePlxTransport } = jest.requireActual('./blePlxTransport');

async function connectProbe(mtu?) {
  const controller = new AbortController();
  const onDisconnect = jest.fn();
  const connection = await createBlePlxTransport().connect('probe', {
    mtu,
    signal: controller.signal,
    onDisconnect,
  });
  return { connection, controller, onDisconnect };
}

function emitNotification(value) {
  const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;
  DeviceEventEmitter.emit('ReadEvent', [null, { ...CHARACTERISTIC, value }, transactionId]);
}

const readStatus = () => new Promise((resolve) => createBlePlxTransport().watchStatus(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

it('creates no native client, and so no permission prompt, before its first use', () => {
  createBlePlxTransport();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

it('reports an adapter that is switched off', async () => {
  nativeModule.state.mockResolvedValueOnce('PoweredOff');

  expect(await readStatus()).toBe('off');
});

it('reports a refused permission', async () => {
  nativeModule.state.mockResolvedValueOnce(Platform.select({ ios: 'Unauthorized', android: 'PoweredOn' }));
  PermissionsAndroid.check.mockResolvedValue(false);

  expect(await readStatus()).toBe('denied');
});

it('delivers manufacturer data as bytes', () => {
  const onAdvertisement = jest.fn();
  const stopScan = createBlePlxTransport().startScan({ onAdvertisement, onFailure: jest.fn() });

  DeviceEventEmitter.emit('ScanEvent', [null, { id: 'probe', manufacturerData: 'mQQF' }]);
  stopScan();

  expect([...onAdvertisement.mock.lastCall[0].manufacturerData]).toEqual([0x99, 0x04, 0x05]);
});

it('requests the MTU of the driver', async () => {
  await connectProbe(185);

  expect(nativeModule.connectToDevice).toHaveBeenCalledWith('probe', { requestMTU: 185 });
});

it('writes without response to a characteristic that has none', async () => {
  const { connection } = await connectProbe();

  await connection.writeValue(CHARACTERISTIC_ID, Uint8Array.of(0xaa, 0x55));

  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
    CHARACTERISTIC.id,
    'qlU=',
    false,
    expect.any(String),
  );
});

it('delivers notifications only until the connection is aborted', async () => {
  const { connection, controller } = await connectProbe();
  const receivedBytes = [];
  connection.subscribe(CHARACTERISTIC_ID, (value) => receivedBytes.push(...value));

  emitNotification('AQ==');
  controller.abort();
  emitNotification('Ag==');

  expect(receivedBytes).toEqual([1]);
});

it('cancels the subscription and the connection when it is aborted', async () => {
  const { connection, controller } = await connectProbe();
  connection.subscribe(CHARACTERISTIC_ID, jest.fn());

  controller.abort();

  expect(nativeModule.cancelTransaction).toHaveBeenCalledTimes(1);
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith('probe');
});

it('reports a disconnect by the probe', async () => {
  const { onDisconnect } = await connectProbe();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: 'probe' }]);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
