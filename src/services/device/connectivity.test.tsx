import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function listReportedStates(reachabilityValues) {
  const states = [];
  createConnectivity('http://api.invalid').subscribe((isConnected) => states.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  reachabilityValues.forEach((isInternetReachable) => emitState({ isInternetReachable }));
  return states;
}

it('reports an outage that began before the subscription', () => {
  expect(listReportedStates([false])).toEqual([false]);
});

it('does not report unknown reachability as an outage', () => {
  expect(listReportedStates([null, true])).toEqual([true]);
});

it('does not repeat an unchanged state', () => {
  expect(listReportedStates([true, true])).toEqual([true]);
});
