/** Stores what Checkout shows for a bank transfer. Unset text is '' and an unset QR image is null. */
export function saveTransferDetails(
  connection,
  { boothId, bankName, accountNumber, accountHolder, transferQrPhotoName },
) {
  return connection.updateRows(
    'booths',
    { bankName, accountNumber, accountHolder, transferQrPhotoName },
    { id: boothId },
  );
}
