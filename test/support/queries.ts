import { screen } from '@testing-library/react-native';

export const SAVE_ERROR = "Couldn't save — try again";

const OUTFIT_LABEL_PATTERN = /, (Casual|Work|Evening|Workout), /;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function queryField(label) {
  return screen.queryByLabelText(label);
}

/** The hangers or rows on the visible tab. */
export function getOutfitButtons() {
  return screen.queryAllByLabelText(OUTFIT_LABEL_PATTERN);
}

export function getOutfitButton(title) {
  const buttons = getOutfitButtons().filter(({ props }) =>
    props.accessibilityLabel.startsWith(`${title}, `),
  );
  expect(buttons).toHaveLength(1);
  return buttons[0];
}

export function getOutfitLabels() {
  return getOutfitButtons().map(({ props }) => props.accessibilityLabel);
}

export function getOutfitTitles() {
  return getOutfitLabels().map((label) => label.split(OUTFIT_LABEL_PATTERN)[0]);
}

export function getWeekCounts() {
  const [plannedCount, wornCount] = [/^Planned this week: /, /^Worn this week: /].map((pattern) =>
    Number(screen.getByLabelText(pattern).props.accessibilityLabel.replace(pattern, '')),
  );
  return { plannedCount, wornCount };
}

export function queryPinAnimations() {
  return screen.queryAllByTestId('pin-animation');
}
