import { AppOnPhone } from '@crochet/mobile/src/testing/renderApp';
import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

/** Returns the queries of each App. Both share one tree, since events reach only the latest rendered tree. */
export function renderTwoApps(firstServices, secondServices) {
  render(
    <View>
      {[firstServices, secondServices].map((services, index) => (
        <View key={index} testID="device">
          <AppOnPhone services={services} />
        </View>
      ))}
    </View>,
  );
  return screen.getAllByTestId('device').map((device) => within(device));
}
