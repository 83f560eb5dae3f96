import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AppText } from './AppText';
import { DecimalField } from './DecimalField';

function AmountForm() {
  const [amount, setAmount] = useState('');
  return (
    <>
      <DecimalField label="Amount" value={amount} onChangeValue={setAmount} />
      <AppText>{`value=${amount}`}</AppText>
    </>
  );
}

const pasteAmount = (text) => fireEvent.changeText(screen.getByLabelText('Amount'), text);

test('typing a decimal comma reports a plain decimal', async () => {
  await renderWithProviders(<AmountForm />);
  await userEvent.type(screen.getByLabelText('Amount'), '3,20');
  expect(screen.getByText('value=3.2')).toBeOnTheScreen();
});

test('pasting a grouped number removes the grouping from the field', async () => {
  await renderWithProviders(<AmountForm />);
  pasteAmount('1.234,50');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1234.5');
});

test('pasting an ambiguous number names the cause', async () => {
  await renderWithProviders(<AmountForm />);
  pasteAmount('1,234');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The separator is ambiguous. Type 1234 or 1.2340.',
  );
});

test('invalid text stays in the field', async () => {
  await renderWithProviders(<AmountForm />);
  pasteAmount('12x');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12x');
});
