import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { CodeInput } from './CodeInput';

test.each([
  { value: '12345', text: '123456' },
  { value: '', text: '123456 is your Daric sign-in code' },
  { value: '48', text: '48123 456' },
])('text=$text after value=$value completes 123456', async ({ value, text }) => {
  const onComplete = jest.fn();
  await renderWithProviders(
    <CodeInput value={value} onChangeValue={jest.fn()} onComplete={onComplete} />,
  );
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), text);
  expect(onComplete).toHaveBeenCalledWith('123456');
});
