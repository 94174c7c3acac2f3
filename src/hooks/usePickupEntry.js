import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuSheet from '../components/MenuSheet';
import DuplicatePickupSheet from '../components/pickups/DuplicatePickupSheet';
import PickupDetailsSheet from '../components/pickups/PickupDetailsSheet';
import TypeCodeSheet from '../components/pickups/TypeCodeSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { insertPickupScan } from '../db/pickupScans';
import { getOrderUrl, shortenCode } from '../domain/pickupCode';
import { useDatabaseWrite } from './useDatabaseWrite';

/**
 * The one save path of photographed and typed codes, for the camera screen.
 * A new code closes that screen and opens its details. A duplicate warns first, with the camera still running.
 */
export function usePickupEntry(boothId) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();

  async function saveCode(code) {
    const { isSaved, result } = await writeDatabase(insertPickupScan, { boothId, code });
    if (isSaved) showResult(result);
    return { isSaved };
  }

  async function showResult({ pickup, isDuplicate }) {
    // The first of two overlapping saves has closed the screen, and the second would report a false duplicate.
    if (!navigation.isFocused()) return;

    if (isDuplicate) {
      haptics.playTap();
      const opensRecord = await openOverlay(DuplicatePickupSheet, { pickup });
      if (!opensRecord) return;
    } else {
      haptics.playSuccess();
    }
    navigation.goBack();
    openOverlay(PickupDetailsSheet, { pickup });
  }

  function chooseCode(codes) {
    return openOverlay(MenuSheet, { title: t('pickups.camera.chooseCode'), options: codes.map(buildCodeOption) });
  }

  async function enterDecodedCodes(codes) {
    const code = codes.length === 1 ? codes[0] : await chooseCode(codes);
    if (code) await saveCode(code);
  }

  function enterTypedCode() {
    openOverlay(TypeCodeSheet, { saveCode });
  }

  return { enterDecodedCodes, enterTypedCode };
}

// The host tells a pickup QR from another one on the table, such as a bank transfer QR.
function buildCodeOption(code) {
  const orderUrl = getOrderUrl(code);
  const description = orderUrl && new URL(orderUrl).host;
  return { value: code, icon: 'qr-code-outline', label: shortenCode(code), description };
}
