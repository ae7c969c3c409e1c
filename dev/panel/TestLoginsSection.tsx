import { useState, type ReactElement } from 'react';
import { Banner } from '../../src/components/ui/Banner';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import type { DeviceServices } from '../../src/services/deviceServices';
import { signInWithEmailedCode } from '../devInbox';
import { TEST_LOGINS } from '../testLogins';

export function TestLoginsSection({ services }: { services: DeviceServices }): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function signIn(email: string): void {
    setErrorMessage(undefined);
    signInWithEmailedCode(services, email).catch((error: unknown) => setErrorMessage(String(error)));
  }

  return (
    <Section title="Sign in as">
      <ListGroup>
        {Object.values(TEST_LOGINS).map(({ email, description }) => (
          <ListRow key={email} title={description} description={email} onPress={() => signIn(email)} />
        ))}
      </ListGroup>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Section>
  );
}
