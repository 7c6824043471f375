import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { aSemester, putAll } from '../support/records';
import { testServices } from '../support/services';

it('shows a database that will not open, keeps it, and opens it on a retry', async () => {
  const { device, ledger } = testServices();
  await ledger.commit(putAll({ semester: [aSemester()] }));
  jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));

  render(<App services={testServices(device)} />);
  expect(await screen.findByText('Leeway cannot open your data')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again'));
  fireEvent.press(await screen.findByLabelText('Settings'));
  expect(await screen.findByText('Sem 1 is current')).toBeOnTheScreen();
});

it('says when a write fails, and keeps what was typed and what is true', async () => {
  const services = testServices();
  await services.ledger.commit(putAll({ semester: [aSemester()] }));
  render(<App services={services} />);
  fireEvent.press(await screen.findByLabelText('Settings'));
  await (await services.device.openDatabase()).query('pragma query_only = on');

  fireEvent.press(screen.getByText('Default target'));
  fireEvent.changeText(screen.getByLabelText('Attendance target (%)'), '80');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('80')).toBeOnTheScreen();
  expect(screen.getByText('75% attendance')).toBeOnTheScreen();
});
