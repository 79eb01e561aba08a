import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, buildProperty, renderApp } from '@/testing';

/** Opens the Detail of a property built from `overrides`, whose scenario may be `scenario`. */
export async function renderDetail(overrides = {}, { scenario, ...options } = {}) {
  const property = buildProperty(overrides);
  const services = await renderApp({
    initialUrl: `/property/${property.id}`,
    properties: [property],
    scenarios: scenario && { [property.id]: scenario },
    ...options,
  });
  // The tools request their data once the property has rendered.
  await advanceTime(0);
  return { property, services };
}

export function getSection(title) {
  return within(screen.getByLabelText(title));
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Replaces the field's text and leaves the field. */
export function enterFigure(label, text) {
  fireEvent.changeText(getField(label), text);
  fireEvent(getField(label), 'blur');
}

/** Gives the field each of `texts` in turn, as successive keystrokes do. */
export function typeTexts(label, texts) {
  texts.forEach((text) => fireEvent.changeText(getField(label), text));
}
