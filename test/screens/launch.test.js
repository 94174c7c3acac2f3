import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

function mockFailOnEvaluation(libraryName) {
  throw new Error(`${libraryName} must not be evaluated at launch`);
}

jest.mock('exceljs/dist/exceljs.bare.min.js', () => mockFailOnEvaluation('exceljs'));
jest.mock('papaparse', () => mockFailOnEvaluation('papaparse'));
jest.mock('fflate', () => mockFailOnEvaluation('fflate'));
jest.mock('crc-32', () => mockFailOnEvaluation('crc-32'));

test('reaches the booth list without evaluating an export, import or backup library', async () => {
  await renderApp({ booths: [{ name: 'Moonlight Cats' }] });

  expect(screen.getByText('Moonlight Cats')).toBeOnTheScreen();
});
