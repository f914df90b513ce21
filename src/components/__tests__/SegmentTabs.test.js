import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildJob } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

test.each([
  [0, 'Assigned 1'],
  [40, 'Assigned\n1'],
])('tabs that are %i wider than the window have the text %j', async (excessWidth, expectedText) => {
  await renderApp({ jobs: [buildJob()] });
  const label = await screen.findByText('Assigned 1');

  fireEvent(label, 'contentSizeChange', Dimensions.get('window').width + excessWidth, 48);

  expect(label.props.children).toBe(expectedText);
});
