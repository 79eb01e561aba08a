import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, buildProperty, createTestServices, startApp } from '@/testing';

/** Opens Detail on the worked example. `arrange` changes the services before the app starts. */
export async function renderOfferTools({ overrides, scenario, arrange, ...options } = {}) {
  const property = buildProperty(overrides);
  const scenarios = scenario && { [property.id]: scenario };
  const services = createTestServices({ properties: [property], scenarios, ...options });
  arrange?.(services);
  await startApp(services, `/property/${property.id}`);
  return { property, services };
}

export const getToolButton = (title) =>
  within(screen.getByLabelText('Before you offer')).getByRole('button', { name: title });

/** Returns the queries of the tool's sheet. */
export async function openTool(title) {
  fireEvent.press(getToolButton(title));
  await advanceTime();
  return within(screen.getByLabelText(title));
}
