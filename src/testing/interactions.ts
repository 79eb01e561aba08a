import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses a control, then lets the requests and the navigation that it starts finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Replaces the text of each field, by label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime(0);
}
