import { render, screen } from '@testing-library/react-native';

import TextField from './TextField';

test.each([
  [{ error: 'Enter a name', hint: 'Shown on the tile' }, 'Enter a name'],
  [{ hint: 'Shown on the tile' }, 'Shown on the tile'],
  [{ hint: false }, undefined],
])('with %j, gives screen readers the hint %j', (props, expectedHint) => {
  render(<TextField label="Name" value="" {...props} />);

  expect(screen.getByLabelText('Name').props.accessibilityHint).toBe(expectedHint);
});
