export default {
  legal: {
    lastUpdated: 'Last updated Jan 8, 2027',
    terms: {
      title: 'Terms of use',
      summary: 'Your records are yours. Pro renews until you cancel, and ending it deletes nothing.',
      sections: [
        {
          heading: 'What Wanpan does',
          paragraphs: [
            'Wanpan records the sales you make at events and works out change, totals and each member’s share. By using it you agree to these terms.',
            'It does not take payments, send money, confirm bank transfers or check pre-orders, and it issues no tax or cash receipts. Those remain your responsibility.',
          ],
        },
        {
          heading: 'Your records',
          paragraphs: [
            'What you enter belongs to you and is stored on your phone. We have no copy, so we cannot bring it back if the phone is lost or the app is deleted. Save a backup after each event.',
            'Use only photos and information that you have the right to use.',
          ],
        },
        {
          heading: 'Free and Pro',
          paragraphs: [
            'The free plan has one active booth, and its export lists the latest {{saleCount}} sales. Wanpan Pro has unlimited booths and exports every sale.',
          ],
        },
        {
          heading: 'Payment and renewal',
          paragraphs: [
            'Pro is a subscription sold through the App Store or Google Play. The store shows the price and period before you pay, and charges your store account when you confirm.',
            'It renews automatically for the same period until you cancel. It belongs to the store account that bought it: tap Restore to use it on another phone with that account. It does not move between the App Store and Google Play.',
          ],
        },
        {
          heading: 'Cancelling and refunds',
          paragraphs: [
            'Cancel under Manage subscription on the Plan screen, at least 24 hours before the next renewal. Pro lasts until the end of the period you paid for. Deleting the app does not cancel it.',
            'Ask the store that charged you for a refund. These terms do not limit your legal right to withdraw from a purchase.',
          ],
        },
        {
          heading: 'Offline use and the end of Pro',
          paragraphs: [
            'Pro works offline for {{dayCount}} days after Wanpan last checked with the store. Open the app while online before an event.',
            'After those days, or when the subscription ends, the free plan applies and nothing is deleted. The active booth you last sold in stays open. The others become read-only, and you can still view, export and back them up.',
          ],
        },
        {
          heading: 'Responsibility',
          paragraphs: [
            'Totals and settlements come from what you enter, so check them before you pay anyone or file taxes. As far as the law allows, we are not liable for losses caused by wrong entries or a lost or broken phone. This does not exclude liability for our own intent or gross negligence.',
          ],
        },
        {
          heading: 'Changes and contact',
          paragraphs: [
            'Changes to these terms arrive with an app update and appear on this page with a new date. The law of the Republic of Korea applies.',
            'For questions, use the developer contact on Wanpan’s store page.',
          ],
        },
      ],
    },
    privacy: {
      title: 'Privacy policy',
      summary: 'Wanpan has no account, no server and no ads. We never receive your records.',
      sections: [
        {
          heading: 'What is stored on your phone',
          paragraphs: [
            'Booths, member names and shares, items and their photos, sales, expenses, cash counts, the bank details you show to buyers, pickup codes and notes, your plan status and a few settings.',
            'If your phone backs up to iCloud or Google, that backup can include this data. You control it in the phone’s settings.',
          ],
        },
        {
          heading: 'Camera and photos',
          paragraphs: [
            'The camera is used only when you photograph a QR code or an item. A pickup photo is read on the phone and then deleted; only the code is kept. From your library and files, Wanpan reads only what you choose.',
            'Wanpan does not use your microphone, location or contacts.',
          ],
        },
        {
          heading: 'Purchases',
          paragraphs: [
            'Apple or Google handles payment under its own privacy policy. When you open Wanpan, it asks the store whether your subscription is active. It never sees your card or your store password.',
          ],
        },
        {
          heading: 'Diagnostics on Android',
          paragraphs: [
            'On Android, QR codes are read by Google’s ML Kit and purchases go through Google Play’s billing library. These can send Google diagnostics and usage data, such as the device model, app version, device or installation identifiers, performance and error codes. Your photos and records are not part of it.',
          ],
        },
        {
          heading: 'What you share or open',
          paragraphs: [
            'Spreadsheets, settlement summaries and backups leave the app only when you share them. They are not encrypted and can hold names, bank details and pickup notes, so send them only to people you trust.',
            'View order opens the website in a pickup code. That site’s own privacy policy applies.',
          ],
        },
        {
          heading: 'Deleting your data',
          paragraphs: [
            'Data stays until you delete it. Deleting a booth removes its records, and deleting the app removes everything it stored. Files you shared and phone backups must be deleted separately.',
            'If you write a buyer’s details in a pickup note, delete them once you no longer need them.',
          ],
        },
        {
          heading: 'Changes and contact',
          paragraphs: [
            'Changes to this policy arrive with an app update and appear on this page with a new date. For privacy questions, use the developer contact on Wanpan’s store page.',
          ],
        },
      ],
    },
  },
};
