import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { movePinEast } from '../../../../../test/mapFixtures';
import { pressButton } from '../../../../../test/renderApp';
import { renderMap } from '../../../../../test/renderMap';
import PinAdjuster from '../PinAdjuster';

const Stack = createNativeStackNavigator();

function FormScreen({ onChange }) {
  return (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Form">
          {() => <PinAdjuster position={{ lat: -25.87, lng: 29.23 }} onChange={onChange} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function renderWithMovedPin() {
  const { onChange } = await renderMap(FormScreen, { onChange: jest.fn() });
  await pressButton('Adjust pin');
  await movePinEast(100);
  return onChange;
}

test('reports the position under the pin', async () => {
  const onChange = await renderWithMovedPin();

  await pressButton('Use this spot');

  // 100 px at zoom 12 are 0.034332 degrees.
  expect(onChange).toHaveBeenCalledWith({ lat: -25.87, lng: 29.264332 });
});

test('closing the editor keeps the position', async () => {
  const onChange = await renderWithMovedPin();

  await pressButton('Close');

  expect(onChange).not.toHaveBeenCalled();
});
