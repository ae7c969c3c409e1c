import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { Section } from '../../src/components/ui/Section';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import type { BluetoothStatus } from '../../src/services/device/bluetoothTransport';
import { EVACUATION_PHASES } from '../probes/fakeEvacuation';
import { SYSTEM_CONDITIONS } from '../probes/fakeSystem';
import type { ProbeSimulation } from '../probes/probeSimulation';
import { OptionChips } from './OptionChips';

const BLUETOOTH_STATUSES: BluetoothStatus[] = ['ready', 'off', 'denied'];

export function ProbesSection({ transport, system, evacuation }: ProbeSimulation): ReactElement {
  const { status, poweredOffDeviceIds } = useStore(transport.state);
  const { condition } = useStore(system.state);
  const { phase } = useStore(evacuation.state);

  return (
    <>
      <Section title="Simulated R-410A system">
        <OptionChips options={SYSTEM_CONDITIONS} value={condition} onChange={system.setCondition} />
      </Section>
      <Section title="Simulated evacuation">
        <OptionChips options={EVACUATION_PHASES} value={phase} onChange={evacuation.setPhase} />
      </Section>
      <Section title="Simulated Bluetooth and probes">
        <OptionChips
          options={BLUETOOTH_STATUSES}
          value={status}
          onChange={(option) => transport.state.setState({ status: option })}
        />
        <ListGroup>
          {transport.probes.map((probe) => (
            <SwitchRow
              key={probe.deviceId}
              title={probe.label}
              isOn={!poweredOffDeviceIds.includes(probe.deviceId)}
              onChange={(isOn) => transport.setProbePower(probe, isOn)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
