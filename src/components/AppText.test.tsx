import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

test.each([
  ['Ali Hany', 20],
  ['علي هاني', 24],
])('gives the title %s a line height of %i in the English app', (text, lineHeight) => {
  render(<AppText variant="title">{text}</AppText>);

  expect(screen.getByText(text)).toHaveStyle({ lineHeight });
});
