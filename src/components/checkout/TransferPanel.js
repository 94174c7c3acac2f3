import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, space, typography } from '../../constants/theme';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import { calculateFittingFontSize } from '../MoneyText';
import PillChip from '../PillChip';
import { sharedStyles } from '../sharedStyles';
import MessagePanel from './MessagePanel';

const MIN_QR_HEIGHT = 150;

/** The booth's account and QR image, large enough for the buyer to read across the table. */
export default function TransferPanel({ booth, layout, onHold, onEditDetails }) {
  const { t } = useTranslation();
  const qrPhoto = usePhotoSource(booth.transferQrPhotoName);
  const hasAccount = Boolean(booth.bankName || booth.accountNumber || booth.accountHolder);

  return (
    <>
      {hasAccount || qrPhoto.source ? (
        <View style={styles.details}>
          {qrPhoto.source ? (
            <Image
              {...qrPhoto}
              accessible
              aria-label={t('checkout.transfer.qrImage')}
              resizeMode="contain"
              style={styles.qrImage}
            />
          ) : (
            <IconCircle icon="swap-horizontal" tone="info" size={64} />
          )}
          {hasAccount && (
            <AccountDetails
              booth={booth}
              isCompact={qrPhoto.source !== null}
              maxWidth={layout.contentWidth - 2 * space.md}
            />
          )}
        </View>
      ) : (
        <MessagePanel
          icon="swap-horizontal"
          tone="info"
          title={t('checkout.transfer.emptyTitle')}
          message={t('checkout.transfer.emptyMessage')}
        >
          <PillChip icon="add" label={t('checkout.transfer.addDetails')} onPress={onEditDetails} />
        </MessagePanel>
      )}
      <View style={styles.holdRow}>
        <AppText variant="small" color={palette.secondary} style={sharedStyles.fill}>
          {t('checkout.transfer.holdHint')}
        </AppText>
        <PillChip icon="pause" label={t('heldCarts.hold')} onPress={onHold} />
      </View>
    </>
  );
}

// The account number shrinks to fit one line, and wraps once it would be smaller than a title.
function AccountDetails({ booth: { bankName, accountNumber, accountHolder }, isCompact, maxWidth }) {
  const variant = isCompact ? 'figure' : 'display';
  const accountName = [bankName, accountHolder].filter(Boolean).join(' · ');
  const fittingFontSize = Math.max(calculateFittingFontSize(accountNumber, maxWidth), typography.title.fontSize);
  const fontSize = Math.min(typography[variant].fontSize, fittingFontSize);

  return (
    <View style={styles.account}>
      {accountName !== '' && (
        <AppText variant={isCompact ? 'heading' : 'title'} weight="semibold" color={palette.secondary} isCentered>
          {accountName}
        </AppText>
      )}
      {accountNumber !== '' && (
        <AppText
          variant={variant}
          isCentered
          selectable
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={{ fontSize, lineHeight: fontSize + space.sm }}
        >
          {accountNumber}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
  qrImage: { flexGrow: 1, width: '100%', height: MIN_QR_HEIGHT },
  account: { alignSelf: 'stretch' },
  holdRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.xs },
});
