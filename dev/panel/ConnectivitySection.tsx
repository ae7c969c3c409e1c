import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { Section } from '../../src/components/ui/Section';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import type { FakeNetwork } from '../device/fakeNetwork';

export function ConnectivitySection({ network }: { network: FakeNetwork }): ReactElement {
  const { isConnected } = useStore(network.state);

  return (
    <Section title="Network">
      <ListGroup>
        <SwitchRow title="Coverage" isOn={isConnected} onChange={network.setConnected} />
      </ListGroup>
    </Section>
  );
}
