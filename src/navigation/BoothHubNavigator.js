import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import QueryContent from '../components/QueryContent';
import { BoothProvider } from '../context/BoothContext';
import { getBooth } from '../db/booths';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import PickupListScreen from '../screens/PickupListScreen';
import PointOfSaleScreen from '../screens/PointOfSaleScreen';
import ProductSetupScreen from '../screens/ProductSetupScreen';
import RecordsScreen from '../screens/RecordsScreen';
import StatsScreen from '../screens/StatsScreen';
import BoothTabBar from './BoothTabBar';

const Tab = createBottomTabNavigator();

export default function BoothHubNavigator({ route }) {
  const boothQuery = useDatabaseQuery(getBooth, { boothId: route.params.boothId });

  return (
    <QueryContent query={boothQuery}>
      {(booth) => (
        <BoothProvider booth={booth}>
          <Tab.Navigator
            backBehavior="none"
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <BoothTabBar {...props} />}
          >
            <Tab.Screen name="PointOfSale" component={PointOfSaleScreen} />
            <Tab.Screen name="Setup" component={ProductSetupScreen} />
            <Tab.Screen name="Records" component={RecordsScreen} />
            <Tab.Screen name="Stats" component={StatsScreen} />
            <Tab.Screen name="Pickups" component={PickupListScreen} />
          </Tab.Navigator>
        </BoothProvider>
      )}
    </QueryContent>
  );
}
