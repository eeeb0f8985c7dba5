import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { IntegerField } from './IntegerField';

function AmountForm() {
  const [amount, setAmount] = useState<number | null>(null);
  return <IntegerField label="Amount" value={amount} onChange={setAmount} />;
}

test.each([
  ['5500000', '5,500,000'],
  ['5.5M', '5,500,000'],
  ['750k', '750,000'],
  ['5.500.000', '5,500,000'],
  ['5500000.00', '5,500,000'],
])('typing %s key by key gives %s', async (text, expected) => {
  render(<AmountForm />);

  await userEvent.type(screen.getByLabelText('Amount'), text);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
});
