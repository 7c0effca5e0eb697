import { screen, within } from '@testing-library/react-native';
import { pressButton, selectOption } from './userActions';

/** `zone` is 'left', 'right' or 'unsorted'. */
export function listCardTitles(zone) {
  return within(screen.getByTestId(`zone-${zone}`))
    .queryAllByRole('radio')
    .map(card => card.props.accessibilityLabel);
}

export async function moveCard(title, columnLabel) {
  await selectOption(title);
  await pressButton(`Move to ${columnLabel}`);
}
