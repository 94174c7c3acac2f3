import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../test/support/interactions';
import { renderComponent } from '../../test/support/renderComponent';
import { datePicker } from '../services/datePicker';
import DateField from './DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const picker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    chooseDate: (date) => act(async () => picker.getProps().onValueChange({}, date)),
    cancelChoice: () => act(async () => picker.getProps().onDismiss()),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
    async chooseDate(date) {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
      await pressButton('Done');
    },
    cancelChoice: () => pressButton('Close'),
  },
});

function renderDateField(props) {
  const onChange = jest.fn();
  renderComponent(<DateField label="Start" value={null} onChange={onChange} {...props} />, {
    services: { datePicker },
  });
  return onChange;
}

test.each([
  ['the value', { value: '2027-03-06', defaultDay: '2027-02-01' }, '2027-03-06T00:00+09:00'],
  ['defaultDay without a value', { defaultDay: '2027-02-01' }, '2027-02-01T00:00+09:00'],
  ['today without either', {}, '2027-01-17T00:00+09:00'],
])('opens the picker on %s', async (_title, props, expectedTime) => {
  renderDateField(props);

  await pressButton('Start');

  expect(picker.getProps().value).toEqual(new Date(expectedTime));
});

test('reports the local day of a time that is on the previous day in UTC', async () => {
  const onChange = renderDateField();
  await pressButton('Start');

  await picker.chooseDate(new Date('2027-03-06T00:30+09:00'));

  expect(onChange.mock.calls).toEqual([['2027-03-06']]);
});

test('keeps the value when the picker is dismissed', async () => {
  const onChange = renderDateField({ value: '2027-03-06' });
  await pressButton('Start');

  await picker.cancelChoice();

  expect(onChange).not.toHaveBeenCalled();
});

test('clears the value', async () => {
  const onChange = renderDateField({ value: '2027-03-06' });

  await pressButton('Clear');

  expect(onChange.mock.calls).toEqual([[null]]);
});
