import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import IconCircle from '../IconCircle';
import PillChip from '../PillChip';
import SurfaceCard from '../SurfaceCard';

const QR_PREVIEW_HEIGHT = 200;

/** The seller's QR image and the button that changes it. `photo` is from `useDraftPhoto`. */
export default function TransferQrCard({ photo, isReadOnly }) {
  const { t } = useTranslation();
  const image = usePhotoSource(photo.photoName);

  return (
    <FieldFrame label={t('transferDetails.qrImage')}>
      <SurfaceCard style={styles.card}>
        {image.source ? (
          <Image
            {...image}
            accessible
            role="img"
            aria-label={t('transferDetails.qrImage')}
            resizeMode="contain"
            style={styles.image}
          />
        ) : (
          <>
            <IconCircle icon="qr-code-outline" tone="info" size={64} />
            <AppText variant="small" color={palette.secondary} isCentered>
              {t('transferDetails.qrMessage')}
            </AppText>
          </>
        )}
        <PillChip
          variant="tinted"
          icon="image-outline"
          label={t(photo.photoName ? 'transferDetails.changeQr' : 'transferDetails.addQr')}
          isBusy={photo.isPicking}
          disabled={isReadOnly}
          onPress={photo.openPhotoMenu}
        />
      </SurfaceCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  image: { width: '100%', height: QR_PREVIEW_HEIGHT },
});
