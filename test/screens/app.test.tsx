// React Native's own renderer, for what the browser flows cannot show: a release
// build with no lookup stand-ins, and services that fail.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { recordFixes } from '@/location/record-fixes';
import { openRuntime } from '@/runtime/runtime';

import { App } from '../../App';
import { openNodeConnection } from '../../dev/node/sqlite-connection';
import {
  createVisit,
  createWalkFixes,
  getPosition,
  getTs,
  ORIGIN,
} from '../support/fixes';
import { createTestServices } from '../support/services';

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));
const openTab = async name =>
  fireEvent.press(await screen.findByRole('tab', { name }));

function renderApp(services) {
  render(<App services={services} />);
}

async function renderAppWithHistory() {
  const services = createTestServices();
  const runtime = await openRuntime(services);
  await recordFixes(runtime.history, [
    createVisit(0, 3600, 0),
    ...createWalkFixes(20, 3660, 200),
  ]);
  renderApp(services);
  await screen.findByLabelText('Distance: 2.10 km');
  return runtime;
}

const dropPin = () =>
  fireEvent(screen.getByLabelText('Map'), 'longPress', ORIGIN);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date'] }));
afterEach(() => jest.restoreAllMocks());

test('a day is saved as a route and opened again', async () => {
  await renderAppWithHistory();
  await openTab('History');
  await pressButton('Save route');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Morning walk');
  await pressButton('Save');
  await openTab('Routes');
  await pressButton(/2\.10 km/);
  expect(await screen.findByText('Mon, 2 Jun · 00:00–01:20')).toBeOnTheScreen();
});

describe('with no lookup server', () => {
  test('no request is made', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));
    await renderAppWithHistory();
    dropPin();
    await pressButton('Nearby');
    await screen.findByText('Search needs a connection');
    await pressButton('Back');
    await pressButton('Street view');
    await screen.findByText('No imagery here');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('Place Detail links to the Services page', async () => {
    await renderAppWithHistory();
    dropPin();
    await screen.findByText('Address unavailable offline');
    await pressButton('Set up address lookup');
    expect(await screen.findByText('Nominatim server')).toBeOnTheScreen();
  });
});

test('navigation opens the browser when no maps app handles the link', async () => {
  const { links } = (await renderAppWithHistory()).services;
  links.openUrl.mockRejectedValueOnce(new Error('No handler'));
  await openTab('Stays');
  await pressButton('Navigate');
  await waitFor(() =>
    expect(links.openUrl.mock.calls).toEqual([
      ['https://maps.apple.com/?daddr=48.000000,11.000000&dirflg=d'],
      [
        'https://www.google.com/maps/dir/?api=1&destination=48.000000%2C11.000000&travelmode=driving',
      ],
    ]),
  );
});

test('deleting all data also clears what is stored outside the database', async () => {
  const { services, stayFilter } = await renderAppWithHistory();
  const deleteSourceData = jest.spyOn(
    services.positionSource,
    'deleteStoredData',
  );
  await stayFilter.updateState({ addressQuery: 'clinic' });
  services.files.deleteTemporaryFiles.mockClear();
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete all');
  await screen.findByText('No movement recorded yet');
  expect(await services.keyValueStorage.getItem('stay-filter')).not.toContain(
    'clinic',
  );
  expect(deleteSourceData).toHaveBeenCalled();
  expect(services.files.deleteTemporaryFiles).toHaveBeenCalled();
  expect(services.databaseFile.deleteArchivedFiles).toHaveBeenCalled();
});

describe('when writes fail', () => {
  test('the Map says that positions are waiting', async () => {
    const { database, services } = await renderAppWithHistory();
    await database.execute('PRAGMA query_only = ON');
    act(() =>
      services.positionSource.injectPositions([
        { ...getPosition(2200), timestamp: getTs(4900) },
      ]),
    );
    expect(
      await screen.findByText('Couldn’t save your latest positions'),
    ).toBeOnTheScreen();
  });

  test('saving a route shows the failure and keeps the typed name', async () => {
    const { database } = await renderAppWithHistory();
    await database.execute('PRAGMA query_only = ON');
    await openTab('History');
    await pressButton('Save route');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Morning walk');
    await pressButton('Save');
    await screen.findByText(/Couldn’t save that/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning walk');
  });
});

describe('a database that will not open', () => {
  function createFailingServices() {
    const services = createTestServices();
    jest
      .spyOn(services.databaseFile, 'openConnection')
      .mockRejectedValueOnce(new Error('SQLITE_NOTADB'));
    return services;
  }

  test('opens on a retry', async () => {
    renderApp(createFailingServices());
    await pressButton('Try again');
    expect(
      await screen.findByText('No movement recorded yet'),
    ).toBeOnTheScreen();
  });

  test('is set aside only after confirmation', async () => {
    const services = createFailingServices();
    renderApp(services);
    await pressButton('Start afresh');
    await screen.findByText('Start with an empty history?');
    expect(services.databaseFile.archiveFile).not.toHaveBeenCalled();
    await pressButton('Start afresh');
    await screen.findByText('No movement recorded yet');
    expect(services.databaseFile.archiveFile).toHaveBeenCalledTimes(1);
  });

  test('asks for an update if it is from a newer release', async () => {
    const connection = openNodeConnection();
    await connection.execute('PRAGMA user_version = 999');
    renderApp(
      createTestServices({
        databaseFile: { openConnection: async () => connection },
      }),
    );
    expect(await screen.findByText('Update Yesterway')).toBeOnTheScreen();
  });
});

test('a screen that throws offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  services.map.Canvas = jest.fn(() => {
    throw new Error('Render failure');
  });
  renderApp(services);
  await screen.findByText('Something went wrong');
  services.map.Canvas.mockReturnValue(null);
  await pressButton('Try again');
  expect(await screen.findByText('No movement recorded yet')).toBeOnTheScreen();
});
