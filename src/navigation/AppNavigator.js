import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import OverlayHost from '../components/OverlayHost';
import { palette } from '../constants/theme';
import AppSettingsScreen from '../screens/AppSettingsScreen';
import ArchivedBoothsScreen from '../screens/ArchivedBoothsScreen';
import BoothEditorScreen from '../screens/BoothEditorScreen';
import BoothListScreen from '../screens/BoothListScreen';
import CashCountScreen from '../screens/CashCountScreen';
import ExpenseListScreen from '../screens/ExpenseListScreen';
import LegalDocumentScreen from '../screens/LegalDocumentScreen';
import OfferEditorScreen from '../screens/OfferEditorScreen';
import OfferListScreen from '../screens/OfferListScreen';
import PickupCameraScreen from '../screens/PickupCameraScreen';
import PlanScreen from '../screens/PlanScreen';
import ProductEditorScreen from '../screens/ProductEditorScreen';
import ProductImportScreen from '../screens/ProductImportScreen';
import RestoreBackupScreen from '../screens/RestoreBackupScreen';
import TransferDetailsScreen from '../screens/TransferDetailsScreen';
import BoothHubNavigator from './BoothHubNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.rose,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.divider,
  },
};

export default function AppNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="BoothList" component={BoothListScreen} />
          <Stack.Screen name="ArchivedBooths" component={ArchivedBoothsScreen} />
          <Stack.Screen name="BoothEditor" component={BoothEditorScreen} />
          <Stack.Screen name="TransferDetails" component={TransferDetailsScreen} />
          <Stack.Screen name="BoothHub" component={BoothHubNavigator} />
          <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
          <Stack.Screen name="ProductImport" component={ProductImportScreen} />
          <Stack.Screen name="OfferList" component={OfferListScreen} />
          <Stack.Screen name="OfferEditor" component={OfferEditorScreen} />
          <Stack.Screen name="ExpenseList" component={ExpenseListScreen} />
          <Stack.Screen name="CashCount" component={CashCountScreen} />
          <Stack.Screen name="PickupCamera" component={PickupCameraScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
          <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
          <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
