import { useState } from 'react';
import { useStore } from 'zustand';
import { receiveCode } from '@/dev/demo/inbox';
import { DEMO_PEOPLE, type DemoPerson } from '@/dev/demo/people';
import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { DEV_PORTS, getLocalUrl } from '@/dev/stack/ports';
import { ChoiceGroup } from './ChoiceGroup';

const PEOPLE_BY_NAME = Object.fromEntries(
  Object.values(DEMO_PEOPLE).map((person) => [person.name, person]),
);

export function PersonPicker({ phone }: { phone: SimulatedPhone }) {
  const signedInEmail = useStore(
    phone.sessionStore,
    ({ status, user }) => status === 'signedIn' && user?.email,
  );
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn({ email, position }: DemoPerson) {
    setIsSigningIn(true);
    setErrorMessage(undefined);
    try {
      const code = await receiveCode(getLocalUrl(DEV_PORTS.inbox), email, () =>
        phone.requestCode(email),
      );
      if (signedInEmail) await phone.signOut();
      phone.store.setState({ position });
      await phone.signIn(email, code);
    } catch (error) {
      setErrorMessage(phone.getErrorMessage(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  return (
    <>
      <ChoiceGroup
        label="Sign in as"
        choices={PEOPLE_BY_NAME}
        selectedValue={Object.values(DEMO_PEOPLE).find(({ email }) => email === signedInEmail)}
        isDisabled={isSigningIn}
        onSelect={signIn}
      />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
