// What a person does on a screen. Each waits for its target to appear.
import { screen, userEvent } from '@testing-library/react-native';

export async function tap(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label: string | RegExp, text: string) {
  await userEvent.type(await screen.findByLabelText(label), text);
}
